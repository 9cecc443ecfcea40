import { useState } from 'react'

import { useIsOffline } from './connectivity'

/** The props of a refresh control. Its spinner ignores background refetches, and one that is paused offline. */
export function usePullToRefresh(refetch: () => Promise<unknown>): { refreshing: boolean, onRefresh: () => void } {
  const isOffline = useIsOffline()
  const [isRefetching, setIsRefetching] = useState(false)

  function refetchData(): void {
    setIsRefetching(true)
    void refetch().finally(() => setIsRefetching(false))
  }

  return { refreshing: isRefetching && !isOffline, onRefresh: refetchData }
}
