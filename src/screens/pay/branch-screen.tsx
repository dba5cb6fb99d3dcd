import Pill from 'lucide-react-native/icons/pill'
import { useTranslation } from 'react-i18next'

import { Card } from '@src/components/card'
import { IconCircle } from '@src/components/icon'
import { ListRow } from '@src/components/list-row'
import { Screen } from '@src/components/screen'
import { Text } from '@src/components/text'
import type { PayablePharmacy } from '@src/state/pay-flow'

interface BranchScreenProps {
  branches: PayablePharmacy[]
  onSelect: (branch: PayablePharmacy) => void
  onBack: () => void
}

export function BranchScreen({
  branches,
  onSelect,
  onBack,
}: BranchScreenProps) {
  const { t } = useTranslation('pay')
  return (
    <Screen title={t('branch.title')} onBack={onBack}>
      <Text tone="secondary">{t('branch.hint')}</Text>
      <Card hasRows>
        {branches.map(branch => (
          <ListRow
            key={branch.id}
            leading={<IconCircle icon={Pill} />}
            title={branch.name}
            subtitle={branch.address}
            onPress={() => onSelect(branch)}
          />
        ))}
      </Card>
    </Screen>
  )
}
