import ChevronDown from 'lucide-react-native/icons/chevron-down'
import Plus from 'lucide-react-native/icons/plus'
import Store from 'lucide-react-native/icons/store'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'

import type { StaffPharmacy } from '@src/api/pharmacy'
import { Button } from '@src/components/button'
import { Icon } from '@src/components/icon'
import { OptionList } from '@src/components/option-sheet'
import { Sheet } from '@src/components/sheet'
import { Text } from '@src/components/text'

export interface BranchSwitcherProps {
  pharmacies: StaffPharmacy[]
  selectedPharmacy: StaffPharmacy
  onSelect: (pharmacyId: string) => void
  onRegister: () => void
}

/** The tab's title, which opens the list of the user's pharmacies. */
export function BranchSwitcher({
  pharmacies,
  selectedPharmacy,
  onSelect,
  onRegister,
}: BranchSwitcherProps) {
  const { t } = useTranslation('pharmacy')
  const [isOpen, setIsOpen] = useState(false)
  const options = pharmacies.map(({ id, name, address, status }) => ({
    value: id,
    icon: Store,
    label: name,
    description:
      status === 'approved' ? address : `${t(`status.${status}`)} · ${address}`,
  }))

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('branches.switchLabel', { name: selectedPharmacy.name })}
        onPress={() => setIsOpen(true)}
        className="min-h-14 flex-row items-center gap-1.5 px-4 active:opacity-60"
      >
        <Text variant="title" numberOfLines={1} className="shrink">
          {selectedPharmacy.name}
        </Text>
        <Icon icon={ChevronDown} size={22} />
      </Pressable>
      <Sheet
        isOpen={isOpen}
        title={t('branches.title')}
        onClose={() => setIsOpen(false)}
      >
        <OptionList
          options={options}
          value={selectedPharmacy.id}
          onChange={pharmacyId => {
            setIsOpen(false)
            onSelect(pharmacyId)
          }}
        />
        <Button
          variant="secondary"
          icon={Plus}
          label={t('branches.add')}
          onPress={() => {
            setIsOpen(false)
            onRegister()
          }}
        />
      </Sheet>
    </>
  )
}
