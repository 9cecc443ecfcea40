import AsyncStorage from '@react-native-async-storage/async-storage'
import { z } from 'zod'

import type { LocalNotifications, ScheduledNotification } from '@/device/device-services'
import { requestDevicePermission } from '@/lib/device-permissions'

/** iOS keeps this many pending notifications per app. */
export const MAX_SCHEDULED_COUNT = 64
// notifee rejects a trigger whose time has passed.
const MIN_DELAY_MS = 10_000
const STORAGE_KEY = 'scheduled-reminders'

/** The system lists only pending notifications, so the keys are stored in order to recognize one that has been shown. */
async function readScheduledKeys(): Promise<string[]> {
  return z.array(z.string()).parse(JSON.parse(await AsyncStorage.getItem(STORAGE_KEY) ?? '[]'))
}

export async function isScheduledLocally(key: string): Promise<boolean> {
  return (await readScheduledKeys()).includes(key)
}

/** Makes the phone's schedule match `reminders`, which are those of all upcoming events, due ones included. */
export async function synchronizeReminders(notifications: LocalNotifications, reminders: ScheduledNotification[]): Promise<void> {
  const isFuture = (reminder: ScheduledNotification): boolean => reminder.showAt.getTime() > Date.now() + MIN_DELAY_MS
  const isPermitted = reminders.some(isFuture) && await requestDevicePermission('notifications', notifications.requestPermission)
  const nextReminders = isPermitted ? reminders.filter(isFuture).sort((first, second) => first.showAt.getTime() - second.showAt.getTime()).slice(0, MAX_SCHEDULED_COUNT) : []

  const previousKeys = await readScheduledKeys()
  // A due reminder is kept: Android may not have shown it yet, and the server's copy may still arrive.
  const dueReminders = reminders.filter(reminder => !isFuture(reminder) && previousKeys.includes(reminder.key))
  const keys = [...dueReminders, ...nextReminders].map(reminder => reminder.key)

  await Promise.all(previousKeys.filter(key => !keys.includes(key)).map(key => notifications.cancelScheduledNotification(key)))
  await Promise.all(nextReminders.map(reminder => notifications.scheduleNotification(reminder)))
  await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(keys))
}
