import type { Event, Notification as NotifeeNotification } from '@notifee/react-native'
import notifee, { AlarmType, AndroidImportance, AuthorizationStatus, EventType, TriggerType } from '@notifee/react-native'
import type { Notification } from '@recado/contracts/notifications'
import i18next from 'i18next'

import type { LocalNotifications } from './device-services'

let tapListener: ((path: string) => void) | undefined
/** A tap that arrived before the app had subscribed. */
let pendingTapPath: string | undefined
let permissionPrompt: Promise<unknown> | undefined

function flushPendingTap(): void {
  if (tapListener && pendingTapPath) {
    tapListener(pendingTapPath)
    pendingTapPath = undefined
  }
}

function reportTap(notification: NotifeeNotification | undefined): void {
  const path = notification?.data?.path
  if (typeof path === 'string') {
    pendingTapPath = path
    flushPendingTap()
  }
}

async function handleEvent({ type, detail }: Event): Promise<void> {
  if (type === EventType.PRESS) {
    reportTap(detail.notification)
  }
}

// notifee requires the background handler to be registered while the bundle loads.
notifee.onBackgroundEvent(handleEvent)
notifee.onForegroundEvent(handleEvent)

/** Also creates or renames the Android channel of the notification's topic. */
async function prepareNotification({ key, topic, title, body, path }: Notification): Promise<NotifeeNotification> {
  const channelId = await notifee.createChannel({ id: topic, name: i18next.t(`notifications:topics.${topic}`), importance: AndroidImportance.HIGH })
  return {
    id: key,
    title,
    body,
    data: { path },
    // The status bar draws only the icon's silhouette. Prebuild generates this resource from `monochromeImage`.
    android: { channelId, smallIcon: 'ic_launcher_monochrome', pressAction: { id: 'default' } },
    ios: { sound: 'default' },
  }
}

export const notifeeNotifications: LocalNotifications = {
  async requestPermission() {
    // On Android every request pauses the activity, and returning to the foreground would cause the next request.
    permissionPrompt ??= notifee.requestPermission()
    await permissionPrompt
    const { authorizationStatus } = await notifee.getNotificationSettings()
    return authorizationStatus >= AuthorizationStatus.AUTHORIZED
  },

  async showNotification(notification) {
    await notifee.displayNotification(await prepareNotification(notification))
  },

  async scheduleNotification(notification) {
    await notifee.createTriggerNotification(await prepareNotification(notification), {
      type: TriggerType.TIMESTAMP,
      timestamp: notification.showAt.getTime(),
      // An inexact alarm: it fires in Doze mode and needs no exact-alarm permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    })
  },

  cancelScheduledNotification: key => notifee.cancelTriggerNotification(key),

  cancelAllNotifications: () => notifee.cancelAllNotifications(),

  subscribeToTaps(listener) {
    tapListener = listener
    // iOS reports the tap that started the app as an event, and Android as the initial notification.
    flushPendingTap()
    void notifee.getInitialNotification().then(initialTap => reportTap(initialTap?.notification))
    return () => {
      tapListener = undefined
    }
  },
}
