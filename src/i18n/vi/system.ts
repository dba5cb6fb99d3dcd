import type { system as english } from '../en/system'

export const system: typeof english = {}
