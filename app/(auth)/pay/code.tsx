import { useRouter } from 'expo-router'

import { useCodeResolution } from '@src/hooks/use-code-resolution'
import { PharmacyCodeScreen } from '@src/screens/pay/pharmacy-code-screen'

export default function PharmacyCodeRoute() {
  const router = useRouter()
  const { resolveCode, isResolving, failure } = useCodeResolution()
  return (
    <PharmacyCodeScreen
      isSubmitting={isResolving}
      errorMessage={failure?.message}
      onSubmit={payload => resolveCode({ payload, origin: 'keyboard' })}
      onBack={router.back}
    />
  )
}
