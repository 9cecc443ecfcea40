import type { LocalNotifications } from '@/device/device-services'

export const previewNotifications: LocalNotifications = {
  requestPermission: async () => true,
  showNotification: async ({ title, body }) => console.info(`Notification: ${title}: ${body}`),
  scheduleNotification: async () => {},
  cancelScheduledNotification: async () => {},
  cancelAllNotifications: async () => {},
  subscribeToTaps: () => () => {},
}
