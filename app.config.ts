import type { ExpoConfig } from 'expo/config'

import { version } from './package.json'

const PRIMARY_COLOR = '#087F6B'
const ICON_DIRECTORY = './src/assets/app-icon'
const HEALTH_CARD_APPLICATION_ID = 'F0564E4843415244'

const VARIANTS = {
  development: { name: 'Medivi Dev', id: 'vn.medivi.wallet.dev' },
  staging: { name: 'Medivi Staging', id: 'vn.medivi.wallet.staging' },
  production: { name: 'Medivi', id: 'vn.medivi.wallet' },
}

const PERMISSION_TEXTS = {
  en: {
    NFCReaderUsageDescription:
      'Medivi reads your health card when you hold it to the phone.',
    NSCameraUsageDescription:
      'Medivi uses the camera to scan payment codes and to photograph documents.',
    NSFaceIDUsageDescription:
      'Medivi uses Face ID to confirm payments in place of your token PIN.',
    NSLocationWhenInUseUsageDescription:
      'Medivi uses your location to find pharmacies near you.',
    NSPhotoLibraryUsageDescription:
      'Medivi opens your photos so that you can attach a document.',
  },
  vi: {
    NFCReaderUsageDescription:
      'Medivi đọc thẻ y tế khi bạn chạm thẻ vào điện thoại.',
    NSCameraUsageDescription:
      'Medivi dùng camera để quét mã thanh toán và chụp giấy tờ.',
    NSFaceIDUsageDescription:
      'Medivi dùng Face ID để xác nhận giao dịch thay cho mã PIN.',
    NSLocationWhenInUseUsageDescription:
      'Medivi dùng vị trí của bạn để tìm nhà thuốc ở gần.',
    NSPhotoLibraryUsageDescription:
      'Medivi mở thư viện ảnh để bạn đính kèm giấy tờ.',
  },
}

function readVariant(): keyof typeof VARIANTS {
  const variant = process.env.APP_VARIANT ?? 'development'
  if (variant in VARIANTS) return variant as keyof typeof VARIANTS
  throw new Error(
    `APP_VARIANT is "${variant}"; expected one of ${Object.keys(VARIANTS).join(', ')}`,
  )
}

function readHttpsUrl(name: string, url: string | undefined): string {
  if (url?.startsWith('https://')) return url
  throw new Error(
    `${name} must be an https:// URL in staging and production builds; got "${url ?? ''}"`,
  )
}

export default function createConfig(): ExpoConfig {
  const variant = readVariant()
  const isDevelopment = variant === 'development'
  const { name, id } = VARIANTS[variant]
  const apiUrl = process.env.MEDIVI_API_URL
  const buildNumber = process.env.MEDIVI_BUILD_NUMBER ?? '1'

  return {
    name,
    slug: 'medivi',
    scheme: 'medivi',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    backgroundColor: '#FFFFFF',
    primaryColor: PRIMARY_COLOR,
    icon: `${ICON_DIRECTORY}/icon.png`,
    locales: {
      en: { ios: PERMISSION_TEXTS.en },
      vi: { ios: PERMISSION_TEXTS.vi },
    },
    ios: {
      bundleIdentifier: id,
      buildNumber,
      infoPlist: {
        ...PERMISSION_TEXTS.en,
        CFBundleAllowMixedLocalizations: true,
        // jail-monkey detects a jailbreak's package manager by these URL schemes.
        LSApplicationQueriesSchemes: ['cydia', 'sileo', 'undecimus', 'zbra'],
      },
    },
    android: {
      package: id,
      versionCode: Number(buildNumber),
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${ICON_DIRECTORY}/adaptive-icon.png`,
        monochromeImage: `${ICON_DIRECTORY}/adaptive-icon.png`,
        backgroundColor: PRIMARY_COLOR,
      },
      // WRITE_EXTERNAL_STORAGE stays: expo-image-picker needs it for the camera before Android 10.
      blockedPermissions: [
        'android.permission.ACCESS_WIFI_STATE',
        'android.permission.READ_EXTERNAL_STORAGE',
        'android.permission.RECEIVE_BOOT_COMPLETED',
        'android.permission.SYSTEM_ALERT_WINDOW',
        'com.google.android.c2dm.permission.RECEIVE',
      ],
    },
    plugins: [
      // Listed first, so that it runs after expo-notifications.
      './config-plugins/without-push-entitlement',
      './config-plugins/without-device-transfer',
      ['expo-router', { sitemap: false }],
      [
        'expo-camera',
        { microphonePermission: false, recordAudioAndroid: false },
      ],
      ['expo-dev-client', { addGeneratedScheme: isDevelopment }],
      ['expo-image-picker', { microphonePermission: false }],
      ['expo-localization', { supportedLocales: ['en', 'vi'] }],
      [
        'expo-location',
        {
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-notifications',
        { icon: `${ICON_DIRECTORY}/notification.png`, color: PRIMARY_COLOR },
      ],
      [
        'expo-splash-screen',
        {
          image: `${ICON_DIRECTORY}/splash.png`,
          imageWidth: 96,
          backgroundColor: '#FFFFFF',
        },
      ],
      [
        'react-native-nfc-manager',
        {
          selectIdentifiers: [HEALTH_CARD_APPLICATION_ID],
          includeNdefEntitlement: false,
        },
      ],
    ],
    extra: isDevelopment
      ? { apiUrl, downloadUrl: 'https://medivi.example/app' }
      : {
          apiUrl: readHttpsUrl('MEDIVI_API_URL', apiUrl),
          downloadUrl: readHttpsUrl(
            'MEDIVI_DOWNLOAD_URL',
            process.env.MEDIVI_DOWNLOAD_URL,
          ),
        },
  }
}
