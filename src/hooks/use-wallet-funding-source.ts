import Wallet from 'lucide-react-native/icons/wallet'
import { useTranslation } from 'react-i18next'

import { payFromWallet } from '@src/api/payments'
import { useWallet } from '@src/hooks/use-wallet'
import { getWalletLimits } from '@src/lib/amount-limits'
import type { FundingSource } from '@src/lib/funding-source'

/** Undefined until the wallet has loaded. */
export function useWalletFundingSource(): FundingSource | undefined {
  const { t } = useTranslation('pay')
  const wallet = useWallet().data
  return (
    wallet && {
      id: 'wallet',
      icon: Wallet,
      label: t('review.wallet'),
      limits: getWalletLimits(wallet),
      unavailableReason:
        wallet.status === 'locked' ? t('review.walletLocked') : undefined,
      pay: payFromWallet,
    }
  )
}
