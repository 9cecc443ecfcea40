import type { Notification } from '@recado/contracts/notifications'
import { focusManager } from '@tanstack/react-query'
import { usePathname } from 'expo-router'
import { useEffect } from 'react'

import { useDeviceServices } from '@/device/device-services'
import { useInboxSummaryQuery } from '@/features/inbox/inbox-queries'
import { isScheduledLocally } from '@/features/reminders/local-reminders'
import { requestDevicePermission } from '@/lib/device-permissions'

/** Returns the function that shows a notification from the server, and resolves to whether the member can see it. */
export function useNotifications(): (notification: Notification) => Promise<boolean> {
  const { notifications } = useDeviceServices()
  const currentPath = usePathname()
  const hasChannel = Boolean(useInboxSummaryQuery().data?.channels.length)

  // The system cannot prompt while the app is in the background, so it is asked as soon as customers can write.
  useEffect(() => {
    if (hasChannel) {
      void requestDevicePermission('notifications', notifications.requestPermission)
    }
  }, [hasChannel, notifications])

  return async (notification) => {
    const isAlreadyOnScreen = focusManager.isFocused() && currentPath === notification.path
    if (isAlreadyOnScreen || await isScheduledLocally(notification.key)) {
      return true
    }
    const isPermitted = await requestDevicePermission('notifications', notifications.requestPermission)
    if (isPermitted) {
      await notifications.showNotification(notification)
    }
    return isPermitted
  }
}
