import { router } from 'expo-router'

import { useUnreadCount } from '@src/hooks/use-notifications'
import { useSavedCards } from '@src/hooks/use-saved-cards'
import { useSession } from '@src/hooks/use-session'
import { useShareApp } from '@src/hooks/use-share-app'
import { useUser } from '@src/hooks/use-user'
import { type MoreDestination, MoreScreen } from '@src/screens/more/more-screen'
import { useLanguageStore } from '@src/state/language-store'

const PATHS: Record<MoreDestination, string> = {
  profile: '/profile',
  token: '/token',
  cardBook: '/card-book',
  notifications: '/notifications',
  news: '/news',
  guides: '/guides',
  registerPharmacy: '/pharmacies/register',
  language: '/language',
  feedback: '/feedback',
  about: '/about',
}

export default function MoreRoute() {
  return (
    <MoreScreen
      user={useUser().data}
      language={useLanguageStore(state => state.language)}
      savedCardCount={useSavedCards().data?.length ?? 0}
      unreadCount={useUnreadCount()}
      onOpen={destination => router.navigate(PATHS[destination])}
      onShareApp={useShareApp()}
      onSignOut={useSession().signOut}
    />
  )
}
