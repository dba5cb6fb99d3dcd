// These packages ship JSX, Flow or ES modules, so Babel must transform them.
const UNTRANSPILED_PACKAGES = [
  '@expo',
  '@gorhom',
  '@noble',
  '@open-draft',
  '@react-native',
  '@shopify',
  'expo',
  'jail-monkey',
  'kdbush',
  'lucide-react-native',
  'nativewind',
  'openapi-msw',
  'otpauth',
  'react-native',
  'rettime',
  'standard-navigation',
  'supercluster',
  'until-async',
]

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['app', 'dev', 'src', 'test'],
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    moduleNameMapper: {
      '^@(src|dev|test)/(.*)$': '<rootDir>/$1/$2',
      // Metro bundles this source. In the CommonJS build, Babel cannot find the gestures' worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFiles: ['<rootDir>/test/support/library-mocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  }
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test that renders the router transforms every route.
  testTimeout: 120_000,
  // A worker's heap grows with every file, and a larger one takes longer to free than
  // the 500 ms that jest waits for the worker to exit.
  workerIdleMemoryLimit: '1GB',
}
