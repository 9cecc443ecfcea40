import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native'

import { notifeeNotifications } from './notifee-notifications'

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'))

const [emitEvent] = notifee.onForegroundEvent.mock.lastCall
const CHAT_NOTIFICATION = { data: { path: '/chat/1' } }

describe('requestPermission', () => {
  it('prompts once, and then reads the phone\'s setting', async () => {
    notifee.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus: AuthorizationStatus.DENIED })

    const results = [await notifeeNotifications.requestPermission(), await notifeeNotifications.requestPermission()]

    expect(results).toEqual([false, true])
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1)
  })
})

describe('subscribeToTaps', () => {
  it('reports a tap event that arrived before the subscription', async () => {
    const listener = jest.fn()
    await emitEvent({ type: EventType.PRESS, detail: { notification: CHAT_NOTIFICATION } })

    const unsubscribe = notifeeNotifications.subscribeToTaps(listener)
    unsubscribe()

    expect(listener.mock.calls).toEqual([['/chat/1']])
  })

  it('does not repeat a tap for the next subscriber', async () => {
    const unsubscribeFirst = notifeeNotifications.subscribeToTaps(jest.fn())
    await emitEvent({ type: EventType.PRESS, detail: { notification: CHAT_NOTIFICATION } })
    unsubscribeFirst()
    const listener = jest.fn()

    const unsubscribe = notifeeNotifications.subscribeToTaps(listener)
    unsubscribe()

    expect(listener).not.toHaveBeenCalled()
  })
})
