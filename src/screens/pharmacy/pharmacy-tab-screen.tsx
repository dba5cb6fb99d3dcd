import Store from 'lucide-react-native/icons/store'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import type { PharmacyPayment, StaffPharmacy } from '@src/api/pharmacy'
import { EmptyState } from '@src/components/empty-state'
import { TabTitle } from '@src/components/header'
import {
  BranchSwitcher,
  type BranchSwitcherProps,
} from '@src/components/pharmacy/branch-switcher'
import { PaymentBanner } from '@src/components/pharmacy/payment-banner'
import { QueryContent } from '@src/components/query-content'
import type { QueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { TopTabs } from '@src/components/tabs'

const PANELS = ['payments', 'profile', 'complaints'] as const

export type PharmacyPanel = (typeof PANELS)[number]

interface PharmacyTabScreenProps extends BranchSwitcherProps {
  panel: PharmacyPanel
  arrivedPayments: PharmacyPayment[]
  children: ReactNode
  onChangePanel: (panel: PharmacyPanel) => void
  onOpenPayment: (payment: PharmacyPayment) => void
}

export function PharmacyTabScreen({
  panel,
  arrivedPayments,
  children,
  onChangePanel,
  onOpenPayment,
  ...switcherProps
}: PharmacyTabScreenProps) {
  const { t } = useTranslation('pharmacy')
  const header = (
    <PaymentBanner payments={arrivedPayments} onPress={onOpenPayment}>
      <BranchSwitcher {...switcherProps} />
      <TopTabs
        options={PANELS.map(value => ({ value, label: t(`tabs.${value}`) }))}
        value={panel}
        onChange={onChangePanel}
      />
    </PaymentBanner>
  )
  return (
    <Screen isTab isScrollable={false} header={header}>
      {children}
    </Screen>
  )
}

interface NoPharmacyScreenProps {
  pharmacies: QueryState<StaffPharmacy[]>
  onRegister: () => void
}

/** The tab until the user's pharmacies have loaded, and when there are none. */
export function NoPharmacyScreen({
  pharmacies,
  onRegister,
}: NoPharmacyScreenProps) {
  const { t } = useTranslation('pharmacy')
  return (
    <Screen isTab header={<TabTitle title={t('title')} />}>
      <QueryContent query={pharmacies}>
        {() => (
          <EmptyState
            icon={Store}
            title={t('branches.emptyTitle')}
            hint={t('branches.emptyHint')}
            action={{ label: t('registration.title'), onPress: onRegister }}
          />
        )}
      </QueryContent>
    </Screen>
  )
}
