import type { Config } from 'tailwindcss'

import { colors } from './src/theme/colors'

export default {
  content: {
    relative: true,
    files: [
      './app/**/*.tsx',
      './src/**/*.{ts,tsx}',
      './dev/{browser,phone}/**/*.tsx',
    ],
  },
  darkMode: 'class',
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset's type declarations are not a module
  presets: [require('nativewind/preset')],
  // On a phone each Inter weight is a font family, so `font-bold` selects a family.
  corePlugins: { fontWeight: false },
  theme: {
    colors,
    extend: {
      fontFamily: {
        regular: 'Inter_400Regular',
        medium: 'Inter_500Medium',
        semibold: 'Inter_600SemiBold',
        bold: 'Inter_700Bold',
      },
      borderRadius: { control: '8px', card: '12px', panel: '24px' },
    },
  },
} satisfies Config
