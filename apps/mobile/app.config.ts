import path from 'node:path'

import type { ExpoConfig } from 'expo/config'

const APP_ID = 'app.recado.mobile'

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
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    // notifee declares it, and the reminders use inexact alarms.
    blockedPermissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: { foregroundImage: './assets/mark-light.png', monochromeImage: './assets/mark-light.png', backgroundColor: '#262626' },
  },
  plugins: [
    'expo-router',
    'expo-font',
    ['expo-audio', { microphonePermission: 'Recado uses the microphone to record your voice replies.', enableBackgroundPlayback: false }],
    ['expo-build-properties', { android: { extraMavenRepos: [NOTIFEE_REPOSITORY] } }],
    ['expo-image-picker', { photosPermission: 'Recado uses the photos that you choose for chats, your catalog and your assistant’s knowledge.', cameraPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'es', 'pt-BR'] }],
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
