import { colors } from './colors'

/** Foreground colours of text and icons. */
export const toneColors = {
  default: colors.gray[900],
  secondary: colors.gray[600],
  disabled: colors.gray[400],
  inverse: colors.white,
  primary: colors.primary[500],
  primaryStrong: colors.primary[600],
  success: colors.success[600],
  pending: colors.pending[600],
  error: colors.error[600],
  info: colors.info[600],
} as const

export type Tone = keyof typeof toneColors

/** Backgrounds, each with a foreground tone that has a contrast of at least 4.5:1 on it. */
export const fills = {
  neutral: { className: 'bg-gray-50', tone: 'default' },
  primary: { className: 'bg-primary-100', tone: 'primaryStrong' },
  solid: { className: 'bg-primary-500', tone: 'inverse' },
  success: { className: 'bg-success-50', tone: 'success' },
  pending: { className: 'bg-pending-50', tone: 'pending' },
  error: { className: 'bg-error-50', tone: 'error' },
  info: { className: 'bg-info-50', tone: 'info' },
} as const satisfies Record<string, { className: string; tone: Tone }>

export type Fill = keyof typeof fills
