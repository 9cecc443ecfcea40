import AsyncStorage from '@react-native-async-storage/async-storage'
import { focusManager } from '@tanstack/react-query'
import i18next from 'i18next'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'

import { showTip } from './feedback'

type DevicePermission = 'photos' | 'microphone' | 'notifications'
type Refusals = Partial<Record<DevicePermission, boolean>>

const useRefusalStore = create<Refusals>()(persist((): Refusals => ({}), {
  name: 'permission-refusals',
  storage: createJSONStorage(() => AsyncStorage),
  // Notifications are requested at every start, which must not repeat the tip.
  partialize: ({ notifications }) => ({ notifications }),
}))

// A member who leaves the app may grant the permission in the phone's settings.
focusManager.subscribe((isForeground) => {
  if (!isForeground) {
    useRefusalStore.setState({ photos: false, microphone: false })
  }
})

/** True after a refusal; the option that needs the permission is then hidden. */
export function useIsPermissionRefused(permission: DevicePermission): boolean {
  return useRefusalStore(refusals => refusals[permission] ?? false)
}

/** Asks through `requestFromSystem` at first use. A refusal is remembered and explained with a tip. */
export async function requestDevicePermission(permission: DevicePermission, requestFromSystem: () => Promise<boolean>): Promise<boolean> {
  const isGranted = await requestFromSystem()
  if (!isGranted && !useRefusalStore.getState()[permission]) {
    showTip(i18next.t(`common:permissionTips.${permission}`))
  }
  useRefusalStore.setState({ [permission]: !isGranted })
  return isGranted
}
