import { create } from 'zustand'

/** The `onClose` callback of each open sheet. */
const useSheetStore = create<{ closeCallbacks: (() => void)[] }>(() => ({ closeCallbacks: [] }))

export function useHasOpenSheet(): boolean {
  return useSheetStore(state => state.closeCallbacks.length > 0)
}

/** Returns the function that unregisters the sheet. */
export function registerOpenSheet(onClose: () => void): () => void {
  useSheetStore.setState(state => ({ closeCallbacks: [...state.closeCallbacks, onClose] }))
  return () => useSheetStore.setState(state => ({ closeCallbacks: state.closeCallbacks.filter(callback => callback !== onClose) }))
}

export function closeAllSheets(): void {
  useSheetStore.getState().closeCallbacks.forEach(closeSheet => closeSheet())
}
