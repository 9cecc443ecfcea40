import type { Notification } from '@recado/contracts/notifications'
import { focusManager } from '@tanstack/react-query'
import type { Href } from 'expo-router'
import { router, usePathname } from 'expo-router'
import { useEffect } from 'react'

import { useDeviceServices } from '@/device/device-services'
import { isScheduledLocally } from '@/features/reminders/local-reminders'
import { requestDevicePermission } from '@/lib/device-permissions'

/** Opens the screen of a tapped notification. Returns the function that shows a notification from the server. */
export function useNotifications(): (notification: Notification) => Promise<void> {
  const { notifications } = useDeviceServices()
  const currentPath = usePathname()

  useEffect(() => notifications.subscribeToTaps(path => router.navigate(path as Href, { withAnchor: true })), [notifications])

  return async (notification) => {
    const isAlreadyOnScreen = focusManager.isFocused() && currentPath === notification.path
    if (isAlreadyOnScreen || await isScheduledLocally(notification.key)) {
      return
    }
    if (await requestDevicePermission('notifications', notifications.requestPermission)) {
      await notifications.showNotification(notification)
    }
  }
}
