const { defineConfig, globalIgnores } = require('eslint/config')
const expoConfig = require('eslint-config-expo/flat')

const DEV_CODE = {
  regex: '^(@|(\\.\\.?/)+)(dev|test)/',
  message: 'Production code imports nothing from dev/ or test/.',
}
const BARREL_FILES = {
  regex: '^(lucide-react-native|@expo-google-fonts/inter|date-fns)$',
  allowTypeImports: true,
  message:
    'Import one icon, font or function at a time; the index bundles all of them.',
}
const AXIOS = { regex: '^axios$', message: 'Only src/api/ imports axios.' }
const NATIVE_LIBRARIES = {
  group: [
    '@react-native-community/datetimepicker',
    'expo-camera',
    'expo-clipboard',
    'expo-file-system',
    'expo-haptics',
    'expo-image-manipulator',
    'expo-image-picker',
    'expo-location',
    'expo-network',
    'expo-notifications',
    'expo-sharing',
    'expo-web-browser',
    'jail-monkey',
    'react-native-aes-crypto',
    'react-native-keychain',
    'react-native-nfc-manager',
    'react-native-view-shot',
  ],
  message: 'Only src/adapters/ imports a native library. Use useAdapters().',
}
const ROUTER_AND_API = {
  regex: '^(expo-router|@src/api/)',
  allowTypeImports: true,
  message: 'A screen takes props and callbacks; its route wires them.',
}

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_CODE, BARREL_FILES, ...patterns] },
      ],
    },
  }
}

const PRODUCTION_FILES = ['index.ts', 'app/**', 'src/**']

module.exports = defineConfig([
  globalIgnores([
    '**/.expo',
    '**/dist',
    'android',
    'ios',
    'server',
    'tools',
    'src/api/schema.d.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks these, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  restrictImports(PRODUCTION_FILES, [AXIOS, NATIVE_LIBRARIES]),
  restrictImports(['src/api/**'], [NATIVE_LIBRARIES]),
  restrictImports(['src/adapters/**'], [AXIOS]),
  restrictImports(
    ['src/screens/**'],
    [AXIOS, NATIVE_LIBRARIES, ROUTER_AND_API],
  ),
  {
    files: PRODUCTION_FILES,
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Browser-only code belongs in dev/browser/.',
        },
        {
          selector:
            "MemberExpression[object.name='router'][property.name='push']",
          message:
            'Use router.navigate: with router.push a double tap opens the route twice.',
        },
        {
          selector:
            "JSXOpeningElement:matches([name.object.name='Animated'], [name.name=/^(BottomSheet|FlashList|Image$|Svg$|SafeAreaView)/]) > JSXAttribute[name.name=/lassName$/]",
          message:
            'This component ignores className on a phone. Use style, or wrap it in a View.',
        },
      ],
    },
  },
  {
    // Playwright's fixture callback is named `use`, which is not React's hook.
    files: ['test/e2e/**', 'test/screenshots/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
])
