import path from 'node:path'

import type { ExpoConfig } from 'expo/config'

import permissionTexts from './src/locales/en/permissions.json'

const APP_ID = 'app.recado.mobile'
const LOCALES = ['en', 'es', 'pt-BR']

// Expo's template and notifee declare these. Reminders use inexact alarms and no foreground service.
const UNUSED_ANDROID_PERMISSIONS = ['ACCESS_NOTIFICATION_POLICY', 'BROADCAST_CLOSE_SYSTEM_DIALOGS', 'FOREGROUND_SERVICE', 'SCHEDULE_EXACT_ALARM', 'SYSTEM_ALERT_WINDOW']

// notifee ships its Android library as a Maven repository inside its package.
const NOTIFEE_REPOSITORY = path.join(path.dirname(require.resolve('@notifee/react-native/package.json')), 'android/libs')

/** API_URL and the optional SENTRY_DSN are read when the app is built. */
const config: ExpoConfig = {
  name: 'Recado',
  slug: 'recado',
  scheme: 'recado',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(LOCALES.map(locale => [locale, `./src/locales/${locale}/permissions.json`])),
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    // The offline cache holds customers' messages.
    allowBackup: false,
    blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map(name => `android.permission.${name}`),
    adaptiveIcon: { foregroundImage: './assets/mark-light.png', monochromeImage: './assets/mark-light.png', backgroundColor: '#262626' },
  },
  plugins: [
    'expo-router',
    'expo-font',
    ['expo-audio', { microphonePermission: permissionTexts.ios.NSMicrophoneUsageDescription, enableBackgroundPlayback: false }],
    ['expo-build-properties', { android: { extraMavenRepos: [NOTIFEE_REPOSITORY] } }],
    ['expo-image-picker', { photosPermission: permissionTexts.ios.NSPhotoLibraryUsageDescription, cameraPermission: false }],
    ['expo-localization', { supportedLocales: LOCALES }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', {
      image: './assets/mark-dark.png',
      imageWidth: 200,
      backgroundColor: '#ffffff',
      dark: { image: './assets/mark-light.png', backgroundColor: '#171717' },
    }],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
  extra: { apiUrl: process.env.API_URL, sentryDsn: process.env.SENTRY_DSN },
}

export default config
