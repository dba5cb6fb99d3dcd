import { execFileSync } from 'node:child_process'

const RELEASE_SETTINGS = {
  APP_VARIANT: 'production',
  MEDIVI_API_URL: 'https://api.medivi.example',
  MEDIVI_DOWNLOAD_URL: 'https://medivi.example/app',
}

/** Runs the config plugins as `expo prebuild` does, without writing the native projects. */
function introspectConfig(settings: Record<string, string>) {
  const json = execFileSync(
    'npx',
    ['expo', 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, EXPO_OFFLINE: '1', ...settings },
      encoding: 'utf8',
      stdio: 'pipe',
    },
  )
  return JSON.parse(json)
}

describe('the production config', () => {
  const config = introspectConfig(RELEASE_SETTINGS)
  const { manifest } = config._internal.modResults.android.manifest

  test('requests only the Android permissions that the app uses', () => {
    const entries: { $: Record<string, string> }[] = manifest['uses-permission']

    const permissions = entries
      .filter(entry => entry.$['tools:node'] !== 'remove')
      .map(entry => entry.$['android:name'].replace('android.permission.', ''))

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'NFC',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ])
  })

  test('keeps the data out of Android backups and device transfers', () => {
    expect(manifest.application[0].$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    })
  })

  test('has NFC tag reading as its only iOS entitlement', () => {
    expect(config.ios.entitlements).toEqual({
      'com.apple.developer.nfc.readersession.formats': ['TAG'],
    })
  })

  test('has a Vietnamese text for every iOS permission', () => {
    // expo-dev-client removes its local network text in a build phase of release builds.
    const permissionKeys = Object.keys(config.ios.infoPlist).filter(
      key =>
        key.endsWith('UsageDescription') &&
        key !== 'NSLocalNetworkUsageDescription',
    )

    expect(permissionKeys.sort()).toEqual(
      Object.keys(config.locales.vi.ios).sort(),
    )
  })
})

test('a production config refuses an API address without TLS', () => {
  expect(() =>
    introspectConfig({
      ...RELEASE_SETTINGS,
      MEDIVI_API_URL: 'http://api.medivi.example',
    }),
  ).toThrow('MEDIVI_API_URL must be an https:// URL')
})
