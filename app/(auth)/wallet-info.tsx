import { router } from 'expo-router'

import { useWallet } from '@src/hooks/use-wallet'
import { WalletInfoScreen } from '@src/screens/wallet/wallet-info-screen'

export default function WalletInfoRoute() {
  return <WalletInfoScreen wallet={useWallet()} onBack={router.back} />
}
