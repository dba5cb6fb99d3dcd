import { BottomSheetSectionList } from '@gorhom/bottom-sheet'
import Check from 'lucide-react-native/icons/check'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EmptyState } from '../empty-state'
import { Icon } from '../icon'
import { ListRow } from '../list-row'
import { Divider, GroupLabel } from '../section'
import { Sheet } from '../sheet'
import { SearchField } from '../text-field'

interface RegionOption {
  code: string
  title: string
  subtitle?: string
}

export interface RegionSection {
  title?: string
  data: RegionOption[]
}

export interface RegionChoiceProps {
  isOpen: boolean
  selectedCode: string | null
  onSelect: (code: string) => void
  onClose: () => void
}

type RegionSheetProps = RegionChoiceProps & {
  getSections: (query: string) => RegionSection[]
}

/** A searchable list of provinces or cities. It closes itself after a choice. */
export function RegionSheet(props: RegionSheetProps) {
  const { t } = useTranslation('map')
  return (
    <Sheet
      isTall
      isOpen={props.isOpen}
      title={t('province.title')}
      onClose={props.onClose}
    >
      <SearchResults {...props} />
    </Sheet>
  )
}

function SearchResults({
  getSections,
  selectedCode,
  onSelect,
  onClose,
}: RegionSheetProps) {
  const { t } = useTranslation('map')
  const [query, setQuery] = useState('')

  function renderOption({ code, title, subtitle }: RegionOption) {
    return (
      <View className="px-4">
        <ListRow
          title={title}
          subtitle={subtitle}
          tone={code === selectedCode ? 'primary' : 'default'}
          trailing={
            code === selectedCode && <Icon icon={Check} tone="primary" />
          }
          hasChevron={false}
          onPress={() => {
            onClose()
            onSelect(code)
          }}
        />
      </View>
    )
  }

  return (
    <>
      <View className="px-4 pb-2">
        <SearchField
          label={t('province.search')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <BottomSheetSectionList<RegionOption, RegionSection>
        sections={getSections(query).filter(section => section.data.length > 0)}
        keyExtractor={option => option.code}
        keyboardShouldPersistTaps="handled"
        stickySectionHeadersEnabled={false}
        initialNumToRender={30}
        renderItem={({ item }) => renderOption(item)}
        renderSectionHeader={({ section }) =>
          section.title ? (
            <View className="-mb-1 px-4 pt-3">
              <GroupLabel title={section.title} />
            </View>
          ) : null
        }
        renderSectionFooter={() => <Divider />}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            fill="neutral"
            title={t('province.noMatch')}
            hint={t('province.noMatchHint')}
          />
        }
      />
    </>
  )
}
