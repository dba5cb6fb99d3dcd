import { getTopUpInstructions, getWallet } from '@src/api/wallet'

import { useQuery } from './use-query'

export function useWallet() {
  return useQuery('/wallet', getWallet)
}

export function useTopUpInstructions() {
  return useQuery('/wallet/top-up', getTopUpInstructions)
}
