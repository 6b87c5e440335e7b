import { LIGHT_COLORS, DARK_COLORS } from './constants/colors.js';

const APP_IDENTIFIER = process.env.APP_IDENTIFIER ?? 'com.parcelwren.app';
const APPLE_PAY_MERCHANT_ID = process.env.APPLE_PAY_MERCHANT_ID ?? `merchant.${APP_IDENTIFIER}`;

export default {
  name: 'Parcelwren',
  slug: 'parcelwren',
  version: '1.0.0',
  scheme: 'parcelwren',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  platforms: ['ios', 'android', 'web'],
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    supportsTablet: true,
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
    config: { usesNonExemptEncryption: false },
    // Set here because the wallet library's config plugin would also enable Google's wallet API.
    entitlements: { 'com.apple.developer.in-app-payments': [APPLE_PAY_MERCHANT_ID] },
  },
  android: {
    package: APP_IDENTIFIER,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: LIGHT_COLORS.accent,
    },
    permissions: ['android.permission.CAMERA', 'android.permission.POST_NOTIFICATIONS'],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { favicon: './assets/favicon.png', output: 'single' },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: LIGHT_COLORS.background,
        dark: { image: './assets/splash.png', backgroundColor: DARK_COLORS.background },
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Parcelwren uses the camera only to scan a tracking barcode into search.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: LIGHT_COLORS.accent }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'expo-localization',
  ],
  extra: { applePayMerchantId: APPLE_PAY_MERCHANT_ID },
};
