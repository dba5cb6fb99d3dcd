/** The palette. The Tailwind theme is built from it; import it where a prop needs a colour value. */
export const colors = {
  transparent: 'transparent',
  white: '#FFFFFF',
  black: '#000000',
  primary: {
    50: '#EEF9F6',
    100: '#E0F4EE',
    400: '#0A9A80',
    500: '#087F6B',
    600: '#06675A',
    700: '#04493F',
  },
  gray: {
    25: '#F9F9F9',
    50: '#F3F3F3',
    100: '#EBEBEB',
    200: '#D7D7D7',
    400: '#949494',
    600: '#656565',
    900: '#1C1C1C',
  },
  success: { 50: '#E7FAF2', 600: '#17794A' },
  pending: { 50: '#FFEFD2', 600: '#8A4F0B' },
  error: { 50: '#FEEBE9', 400: '#F2665E', 600: '#B42B25' },
  info: { 50: '#ECF5FF', 600: '#2563B8' },
} as const
