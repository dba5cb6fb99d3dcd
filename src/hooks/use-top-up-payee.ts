import Wallet from 'lucide-react-native/icons/wallet'
import { useTranslation } from 'react-i18next'

import type { Payee } from '@src/components/money/payee'

import { useFormatters } from './use-formatters'
import { useWallet } from './use-wallet'

/** The user's own wallet, as the money screens show a recipient. */
export function useTopUpPayee(): Payee {
  const { t } = useTranslation('bankCard')
  const { formatMoney } = useFormatters()
  const wallet = useWallet().data
  return {
    icon: Wallet,
    name: t('topUp.wallet'),
    detail:
      wallet && t('topUp.balance', { amount: formatMoney(wallet.balance) }),
  }
}
