import type { Href } from 'expo-router'
import { router } from 'expo-router'
import { useEffect } from 'react'

import { closeAllSheets } from '@/components/ui/sheet-store'
import { useDeviceServices } from '@/device/device-services'

/** Opens the screen of a tapped notification. */
export function useNotificationTaps(): void {
  const { notifications } = useDeviceServices()

  useEffect(() => notifications.subscribeToTaps((path) => {
    // Sheets render above the navigator, so an open one would cover the new screen.
    closeAllSheets()
    router.navigate(path as Href, { withAnchor: true })
  }), [notifications])
}
