import { Stack } from 'expo-router'
import type { ReactNode } from 'react'

import { QueryContent } from '@/components/common/QueryContent'
import { Screen } from '@/components/common/Screen'
import { SheetProvider } from '@/components/ui/SheetProvider'
import { useAccountQuery } from '@/features/auth/account-queries'
import { BusinessSetupContainer } from '@/features/business/BusinessSetupContainer'
import { useNotificationTaps } from '@/features/notifications/use-notification-taps'
import { useOutboxSender } from '@/features/outbox/use-outbox-sender'
import { useLocalReminders } from '@/features/reminders/use-local-reminders'
import { AccountContext } from '@/lib/account-context'

import { ROUTE_PERMISSIONS } from './route-permissions'
import { RouteGuard } from './RouteGuard'
import { useLiveUpdates } from './use-live-updates'

// Editors slide up inside the stack. A natively presented modal would cover the sheets and toasts.
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const

function MemberStack(): ReactNode {
  useLiveUpdates()
  useOutboxSender()
  useLocalReminders()
  useNotificationTaps()

  return (
    <Stack
      screenOptions={({ route }) => ({ headerShown: false, freezeOnBlur: true, ...route.name.startsWith('(modals)') && MODAL_OPTIONS })}
      screenLayout={({ route, children }) => <RouteGuard permission={ROUTE_PERMISSIONS[route.name]}>{children}</RouteGuard>}
    />
  )
}

/** The root of every signed-in screen. A user who has no business gets the set-up form instead. */
export function MemberLayout(): ReactNode {
  const accountQuery = useAccountQuery()
  if (!accountQuery.data) {
    return <Screen><QueryContent query={accountQuery}>{() => null}</QueryContent></Screen>
  }
  const { member, business } = accountQuery.data
  if (!member || !business) {
    return <SheetProvider><BusinessSetupContainer /></SheetProvider>
  }
  return (
    <AccountContext value={{ member, business }}>
      {/* Sheets render at their provider, so this one gives them the account. */}
      <SheetProvider>
        <MemberStack />
      </SheetProvider>
    </AccountContext>
  )
}
