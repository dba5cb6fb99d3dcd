import type { pharmacy as english } from '../en/pharmacy'

export const pharmacy: typeof english = {}
