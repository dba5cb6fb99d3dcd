import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import Landmark from 'lucide-react-native/icons/landmark'
import Wallet from 'lucide-react-native/icons/wallet'
import { useTranslation } from 'react-i18next'

import type { Payee } from '@src/components/money/payee'
import type { FundingSource } from '@src/lib/funding-source'
import {
  formatWalletNumber,
  groupDigits,
  maskNumber,
} from '@src/lib/identifiers'
import type { CardMovement } from '@src/state/health-card-flow'

import { useFlowCard } from './use-flow-card'
import { useLinkedCardSource } from './use-linked-card-source'
import { useWallet } from './use-wallet'
import { useWalletFundingSource } from './use-wallet-funding-source'

export interface MovementParties {
  source: Omit<FundingSource, 'pay'>
  payee: Payee
  cardNo: string
}

/** Where the money of `movement` comes from and goes to. Undefined until both are known. */
export function useCardMovementParties(
  movement: CardMovement | undefined,
): MovementParties | undefined {
  const { t } = useTranslation('healthCard')
  const card = useFlowCard()
  const wallet = useWallet().data
  const walletSource = useWalletFundingSource()
  const cardSource = useLinkedCardSource()
  const source = movement?.operation === 'load' ? walletSource : cardSource
  if (!movement || !card || !source) return undefined

  const { cardNo } = card
  switch (movement.operation) {
    case 'load': {
      const name = t('name', { number: maskNumber(cardNo) })
      return {
        source,
        cardNo,
        payee: { icon: HeartPulse, name, detail: card.holderName },
      }
    }
    case 'toWallet': {
      const detail = wallet && formatWalletNumber(wallet.accountNo)
      return {
        source,
        cardNo,
        payee: { icon: Wallet, name: t('movement.ownWallet'), detail },
      }
    }
    case 'withdraw': {
      const { holderName, bankName, accountNo } = movement.bankAccount
      const detail = `${bankName} · ${groupDigits(accountNo)}`
      return {
        source,
        cardNo,
        payee: { icon: Landmark, name: holderName, detail },
      }
    }
  }
}
