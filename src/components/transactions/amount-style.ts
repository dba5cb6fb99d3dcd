import type { Transaction } from '@src/api/transactions'
import type { Tone } from '@src/theme/tones'

interface AmountStyle {
  sign: '+' | '−' | ''
  tone: Tone
  /** The money did not move, or moved back. */
  isVoid: boolean
}

export function getAmountStyle({
  status,
  direction,
}: Transaction): AmountStyle {
  if (status === 'failed' || status === 'reversed')
    return { sign: '', tone: 'secondary', isVoid: true }
  if (direction === 'out') return { sign: '−', tone: 'default', isVoid: false }
  return {
    sign: '+',
    tone: status === 'success' ? 'success' : 'default',
    isVoid: false,
  }
}
