import { Redirect, useRouter } from 'expo-router'

import { BranchScreen } from '@src/screens/pay/branch-screen'
import { getRouteAfterPharmacy, usePayFlow } from '@src/state/pay-flow'

export default function BranchRoute() {
  const router = useRouter()
  const { draft, setDraft } = usePayFlow()
  if (!draft) return <Redirect href="/pay" />

  return (
    <BranchScreen
      branches={draft.branches}
      onSelect={pharmacy => {
        setDraft({ ...draft, pharmacy })
        router.navigate(getRouteAfterPharmacy(draft))
      }}
      onBack={router.back}
    />
  )
}
