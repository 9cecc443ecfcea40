import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'

/** For figures that change with every message, and therefore have no realtime event. */
export function useRefetchOnFocus({ refetch }: { refetch: (options: { cancelRefetch: boolean }) => Promise<unknown> }): void {
  useFocusEffect(useCallback(() => {
    void refetch({ cancelRefetch: false })
  }, [refetch]))
}
