import { focusManager, onlineManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'
import { create } from 'zustand'

/** True from a failed or dropped socket connection until the next successful one. */
export const useSocketStore = create(() => ({ isInterrupted: false }))

export function useIsOffline(): boolean {
  const hasNetwork = useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline())
  const isInterrupted = useSocketStore(state => state.isInterrupted)
  return !hasNetwork || isInterrupted
}

export function useIsForeground(): boolean {
  return useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused())
}
