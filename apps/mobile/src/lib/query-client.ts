import NetInfo from '@react-native-community/netinfo'
import { focusManager, MutationCache, onlineManager, QueryCache, QueryClient } from '@tanstack/react-query'
import { AppState } from 'react-native'

import { ApiError, isTransientError } from './api-error'
import { showError } from './feedback'

export const CACHE_LIFETIME_MS = 7 * 24 * 60 * 60 * 1000

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      staleTime: 30_000,
      gcTime: CACHE_LIFETIME_MS,
      retry: (failureCount, error) => failureCount < 1 && isTransientError(error),
      // useLiveUpdates refetches in both cases, and does so incrementally for the Inbox.
      refetchOnWindowFocus: false,
      refetchOnReconnect: false,
    },
    // A mutation fails at once when offline, instead of running unexpectedly on reconnect.
    mutations: { networkMode: 'always', gcTime: 0 },
  },
  queryCache: new QueryCache({
    // Stale data outlives other errors, but a record that was erased must leave the screen and the persisted cache.
    onError: (error, query) => {
      if (error instanceof ApiError && error.status === 404) {
        query.setState({ data: undefined })
      }
    },
  }),
  mutationCache: new MutationCache({
    // Every failed action is shown, unless its mutation handles the error itself.
    onError: (error, _variables, _result, mutation) => {
      if (!mutation.options.onError) {
        showError(error)
      }
    },
  }),
})

/** Tells React Query about connectivity and foreground changes. Returns the unsubscribe function. */
export function subscribeToDeviceState(): () => void {
  const unsubscribeFromNetwork = NetInfo.addEventListener(state => onlineManager.setOnline(state.isConnected !== false))
  const appStateSubscription = AppState.addEventListener('change', state => focusManager.setFocused(state === 'active'))
  return () => {
    unsubscribeFromNetwork()
    appStateSubscription.remove()
  }
}
