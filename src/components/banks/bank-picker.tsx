import { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import Check from 'lucide-react-native/icons/check'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Schemas } from '@src/api/types'
import { Monogram } from '@src/components/avatar'
import { EmptyState } from '@src/components/empty-state'
import { SelectField } from '@src/components/field'
import { Icon } from '@src/components/icon'
import { ListRow } from '@src/components/list-row'
import { QueryPlaceholder } from '@src/components/query-content'
import type { QueryState } from '@src/components/query-state'
import { Sheet } from '@src/components/sheet'
import { SearchField } from '@src/components/text-field'
import { matchesSearch } from '@src/lib/search'

export type Bank = Schemas['Bank']

interface BankListProps {
  banks: QueryState<Bank[]>
  /** The BIN of the selected bank. */
  value: string | undefined
  onChange: (bankBin: string) => void
}

interface BankPickerProps extends BankListProps {
  errorMessage?: string
  isDisabled?: boolean
}

export function BankPicker({
  banks,
  value,
  onChange,
  ...fieldProps
}: BankPickerProps) {
  const { t } = useTranslation('transfer')
  const [isOpen, setIsOpen] = useState(false)
  const selectedBank = banks.data?.find(bank => bank.bin === value)

  function selectBank(bankBin: string) {
    setIsOpen(false)
    onChange(bankBin)
  }

  return (
    <>
      <SelectField
        label={t('bank.label')}
        placeholder={t('bank.placeholder')}
        value={selectedBank?.name ?? (banks.data && value)}
        leading={selectedBank && <Monogram text={selectedBank.monogram} />}
        onPress={() => setIsOpen(true)}
        {...fieldProps}
      />
      <Sheet
        isTall
        isOpen={isOpen}
        title={t('bank.placeholder')}
        onClose={() => setIsOpen(false)}
      >
        <BankList banks={banks} value={value} onChange={selectBank} />
      </Sheet>
    </>
  )
}

function BankList({ banks, value, onChange }: BankListProps) {
  const { t } = useTranslation('transfer')
  const [searchText, setSearchText] = useState('')
  const matchingBanks = banks.data?.filter(bank =>
    matchesSearch(
      searchText,
      bank.name,
      bank.monogram,
      bank.vietnameseName ?? '',
    ),
  )

  return (
    <>
      <View className="px-4 pb-2">
        <SearchField
          label={t('bank.search')}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <BottomSheetFlatList
        data={matchingBanks}
        keyExtractor={(bank: Bank) => bank.bin}
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: 16 }}
        renderItem={({ item: bank }: { item: Bank }) => (
          <ListRow
            title={bank.name}
            leading={<Monogram text={bank.monogram} />}
            trailing={
              bank.bin === value && <Icon icon={Check} tone="primary" />
            }
            hasChevron={false}
            onPress={() => onChange(bank.bin)}
          />
        )}
        ListEmptyComponent={
          banks.data ? (
            <EmptyState
              icon={SearchX}
              title={t('bank.noMatchTitle')}
              hint={t('bank.noMatchHint')}
            />
          ) : (
            <QueryPlaceholder query={banks} />
          )
        }
      />
    </>
  )
}
