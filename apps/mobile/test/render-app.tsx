import AsyncStorage from '@react-native-async-storage/async-storage'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { cleanup, render } from '@testing-library/react-native'
import { getMockContext } from 'expo-router/testing-library'

import { createAppRoot } from '@/app-root'
import { clearOutbox } from '@/features/outbox/outbox-store'
import { persistCache } from '@/lib/persisted-cache'
import { queryClient } from '@/lib/query-client'
import { useSessionStore } from '@/lib/session-store'

import { createTestServices } from './test-services'

afterEach(async () => {
  await cleanup()
  // Saving the empty cache replaces the snapshot of a throttled write that is still pending.
  const stopPersistingCache = persistCache()
  queryClient.clear()
  stopPersistingCache()
  clearOutbox()
  useSessionStore.setState(useSessionStore.getInitialState())
  onlineManager.setOnline(true)
  // Leaving the foreground resets the refused device permissions.
  focusManager.setFocused(false)
  focusManager.setFocused(true)
  await AsyncStorage.clear()
})

/** Renders the whole app at `location`, signed in as `user` when one is given. */
export async function renderApp(server, { user, location = '/' } = {}) {
  const services = createTestServices(user?.token)
  const AppRoot = createAppRoot({ apiUrl: server.url, services, routeContext: getMockContext('./app') })
  await render(<AppRoot location={location} />)
  return { services }
}
