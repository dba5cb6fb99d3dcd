import type { bankCard as english } from '../en/bank-card'

export const bankCard: typeof english = {}
