import Bell from 'lucide-react-native/icons/bell'
import BookOpen from 'lucide-react-native/icons/book-open'
import Info from 'lucide-react-native/icons/info'
import Languages from 'lucide-react-native/icons/languages'
import LogOut from 'lucide-react-native/icons/log-out'
import MessageSquare from 'lucide-react-native/icons/message-square'
import Newspaper from 'lucide-react-native/icons/newspaper'
import Share from 'lucide-react-native/icons/share'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Store from 'lucide-react-native/icons/store'
import WalletCards from 'lucide-react-native/icons/wallet-cards'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { User } from '@src/api/account'
import { Avatar } from '@src/components/avatar'
import { CountBadge } from '@src/components/badge'
import { Card } from '@src/components/card'
import { ConfirmSheet } from '@src/components/confirm-sheet'
import { TabTitle } from '@src/components/header'
import { ListRow } from '@src/components/list-row'
import { Screen } from '@src/components/screen'
import { GroupLabel } from '@src/components/section'
import { type Language, LANGUAGE_NAMES } from '@src/i18n/language'
import { formatPhone } from '@src/lib/identifiers'

export type MoreDestination =
  | 'profile'
  | 'token'
  | 'cardBook'
  | 'notifications'
  | 'news'
  | 'guides'
  | 'registerPharmacy'
  | 'language'
  | 'feedback'
  | 'about'

interface MoreScreenProps {
  user: User | undefined
  language: Language
  savedCardCount: number
  unreadCount: number
  onOpen: (destination: MoreDestination) => void
  onShareApp: () => void
  onSignOut: () => void
}

export function MoreScreen({
  user,
  language,
  savedCardCount,
  unreadCount,
  onOpen,
  onShareApp,
  onSignOut,
}: MoreScreenProps) {
  const { t } = useTranslation('more')
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false)

  function getLinkProps(destination: MoreDestination) {
    return { title: t(destination), onPress: () => onOpen(destination) }
  }

  return (
    <Screen isTab header={<TabTitle title={t('title')} />}>
      <Card variant="primary" hasRows>
        <ListRow
          leading={<Avatar name={user?.fullName} size={52} fill="solid" />}
          title={user ? user.fullName || t('addName') : t('profile')}
          subtitle={user && formatPhone(user.phone)}
          onPress={() => onOpen('profile')}
        />
      </Card>
      <View>
        <GroupLabel title={t('groups.payments')} />
        <ListRow icon={ShieldCheck} {...getLinkProps('token')} />
        <ListRow
          icon={WalletCards}
          value={
            savedCardCount > 0
              ? t('cardCount', { count: savedCardCount })
              : undefined
          }
          {...getLinkProps('cardBook')}
        />
      </View>
      <View>
        <GroupLabel title={t('groups.information')} />
        <ListRow
          icon={Bell}
          trailing={<CountBadge count={unreadCount} />}
          {...getLinkProps('notifications')}
        />
        <ListRow icon={Newspaper} {...getLinkProps('news')} />
        <ListRow icon={BookOpen} {...getLinkProps('guides')} />
      </View>
      <View>
        <GroupLabel title={t('groups.business')} />
        <ListRow icon={Store} {...getLinkProps('registerPharmacy')} />
      </View>
      <View>
        <GroupLabel title={t('groups.app')} />
        <ListRow
          icon={Languages}
          value={LANGUAGE_NAMES[language]}
          {...getLinkProps('language')}
        />
        <ListRow icon={Share} title={t('shareApp')} onPress={onShareApp} />
        <ListRow icon={MessageSquare} {...getLinkProps('feedback')} />
        <ListRow icon={Info} {...getLinkProps('about')} />
        <ListRow
          icon={LogOut}
          title={t('signOut')}
          tone="error"
          hasChevron={false}
          onPress={() => setIsConfirmingSignOut(true)}
        />
      </View>
      <ConfirmSheet
        isOpen={isConfirmingSignOut}
        isDestructive
        icon={LogOut}
        title={t('signOutTitle')}
        message={t('signOutMessage')}
        confirmLabel={t('signOut')}
        onConfirm={onSignOut}
        onClose={() => setIsConfirmingSignOut(false)}
      />
    </Screen>
  )
}
