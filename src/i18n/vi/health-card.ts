import type { healthCard as english } from '../en/health-card'

export const healthCard: typeof english = {}
