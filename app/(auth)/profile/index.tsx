import { router } from 'expo-router'

import { updateUser } from '@src/api/account'
import { useNationalIdStatus } from '@src/hooks/use-national-id'
import { useRefreshQueries } from '@src/hooks/use-query'
import { useUser } from '@src/hooks/use-user'
import { ProfileScreen } from '@src/screens/profile/profile-screen'

export default function ProfileRoute() {
  const user = useUser()
  const refreshQueries = useRefreshQueries()

  async function saveName(fullName: string) {
    await user.setData(await updateUser({ fullName }))
    void refreshQueries()
  }

  return (
    <ProfileScreen
      user={user}
      verification={useNationalIdStatus()}
      onSaveName={saveName}
      onVerify={() => router.navigate('/profile/verify-id')}
      onBack={router.back}
    />
  )
}
