import { Stack } from 'expo-router'
import type { ReactNode } from 'react'

import { QueryContent } from '@/components/common/QueryContent'
import { Screen } from '@/components/common/Screen'
import { useAccountQuery } from '@/features/auth/account-queries'
import { useSessionStore } from '@/lib/session-store'

/** Admits the user to Sign in, business set-up or the app, whichever their session allows. */
export function RootNavigator(): ReactNode {
  const isSignedIn = useSessionStore(state => state.token !== null)
  const accountQuery = useAccountQuery()
  const hasBusiness = Boolean(accountQuery.data?.business)

  if (isSignedIn && !accountQuery.data) {
    return <Screen><QueryContent query={accountQuery}>{() => null}</QueryContent></Screen>
  }
  return (
    <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
      <Stack.Protected guard={isSignedIn && hasBusiness}>
        <Stack.Screen name="(member)" />
      </Stack.Protected>
      <Stack.Protected guard={isSignedIn && !hasBusiness}>
        <Stack.Screen name="setup" />
      </Stack.Protected>
      <Stack.Protected guard={!isSignedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  )
}
