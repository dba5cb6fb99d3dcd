import { useBankCardFundingSources } from '@src/hooks/use-bank-card-funding-sources'
import { useHealthCardFundingSources } from '@src/hooks/use-health-card-funding-sources'
import { useWalletFundingSource } from '@src/hooks/use-wallet-funding-source'
import type { FundingSource } from '@src/lib/funding-source'

/** Every way to pay a pharmacy, the wallet first. Empty until the wallet has loaded. */
export function useFundingSources(): FundingSource[] {
  const wallet = useWalletFundingSource()
  const healthCards = useHealthCardFundingSources()
  const bankCards = useBankCardFundingSources()
  return wallet ? [wallet, ...healthCards, ...bankCards] : []
}
