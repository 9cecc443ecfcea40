import { Stack } from 'expo-router'
import type { ReactNode } from 'react'

import { useSessionStore } from '@/lib/session-store'

export function RootNavigator(): ReactNode {
  const isSignedIn = useSessionStore(state => state.token !== null)
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={isSignedIn}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  )
}
