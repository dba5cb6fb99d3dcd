import type { token as english } from '../en/token'

export const token: typeof english = {}
