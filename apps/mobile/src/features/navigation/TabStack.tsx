import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'

/** The provider measures the tab's own insets: the tab bar overlaps the content on iOS and not on Android. */
export function TabStack(): ReactNode {
  return (
    <SafeAreaProvider>
      <Stack screenOptions={{ headerShown: false, freezeOnBlur: true }} />
    </SafeAreaProvider>
  )
}
