import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { ROUTE_PERMISSIONS } from './route-permissions'
import { RouteGuard } from './RouteGuard'

/** The provider measures the tab's own insets: the tab bar overlaps the content on iOS and not on Android. */
export function TabStack(): ReactNode {
  return (
    <SafeAreaProvider>
      <Stack
        screenOptions={{ headerShown: false, freezeOnBlur: true }}
        screenLayout={({ route, children }) => <RouteGuard permission={ROUTE_PERMISSIONS[route.name]}>{children}</RouteGuard>}
      />
    </SafeAreaProvider>
  )
}
