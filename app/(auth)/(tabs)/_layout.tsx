import { Tabs } from 'expo-router/js-tabs'
import CreditCard from 'lucide-react-native/icons/credit-card'
import LayoutGrid from 'lucide-react-native/icons/layout-grid'
import MapPin from 'lucide-react-native/icons/map-pin'
import Store from 'lucide-react-native/icons/store'
import Wallet from 'lucide-react-native/icons/wallet'
import { useTranslation } from 'react-i18next'

import { TabBar } from '@src/components/tab-bar'
import { useLanguageSync } from '@src/hooks/use-language-sync'
import { useStaffPharmacies } from '@src/hooks/use-staff-pharmacies'

export default function TabsLayout() {
  const { t } = useTranslation('wallet')
  const isStaff = Boolean(useStaffPharmacies().data?.length)
  useLanguageSync()

  const items = [
    { name: 'index', label: t('tabs.wallet'), icon: Wallet },
    { name: 'card', label: t('tabs.card'), icon: CreditCard },
    { name: 'map', label: t('tabs.map'), icon: MapPin },
    ...(isStaff
      ? [{ name: 'pharmacy', label: t('tabs.pharmacy'), icon: Store }]
      : []),
    { name: 'more', label: t('tabs.more'), icon: LayoutGrid },
  ]

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar
          items={items}
          selectedName={state.routes[state.index]?.name}
          onSelect={name => navigation.navigate(name)}
        />
      )}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  )
}
