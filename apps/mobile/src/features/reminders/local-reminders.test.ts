import AsyncStorage from '@react-native-async-storage/async-storage'

import { isScheduledLocally, synchronizeReminders } from './local-reminders'

function createNotifications() {
  return { requestPermission: jest.fn(async () => true), scheduleNotification: jest.fn(), cancelScheduledNotification: jest.fn() }
}

function buildReminder(key, delayHours) {
  return { key, showAt: new Date(Date.now() + delayHours * 3_600_000) }
}

afterEach(() => AsyncStorage.clear())

describe('synchronizeReminders', () => {
  it('schedules only the 64 earliest reminders', async () => {
    const notifications = createNotifications()
    const earlyReminders = Array.from({ length: 64 }, (_, index) => buildReminder(`early-${index}`, 1))

    await synchronizeReminders(notifications, [buildReminder('late', 2), ...earlyReminders])

    expect(notifications.scheduleNotification.mock.calls.flat()).toEqual(earlyReminders)
  })

  it('still recognizes a reminder after it is due', async () => {
    const notifications = createNotifications()
    await synchronizeReminders(notifications, [buildReminder('first', 1)])

    await synchronizeReminders(notifications, [buildReminder('first', -1)])

    expect(await isScheduledLocally('first')).toBe(true)
  })

  it('does not record a reminder that was due before its first synchronization', async () => {
    await synchronizeReminders(createNotifications(), [buildReminder('first', -1)])

    expect(await isScheduledLocally('first')).toBe(false)
  })

  it('asks for no permission while there is nothing to schedule', async () => {
    const notifications = createNotifications()

    await synchronizeReminders(notifications, [])

    expect(notifications.requestPermission).not.toHaveBeenCalled()
  })
})
