import notifee, { AuthorizationStatus } from '@notifee/react-native'

import { notifeeNotifications } from './notifee-notifications'

jest.mock('@notifee/react-native', () => jest.requireActual('@notifee/react-native/jest-mock'))

describe('requestPermission', () => {
  it('prompts once, and then reads the phone\'s setting', async () => {
    notifee.getNotificationSettings.mockResolvedValueOnce({ authorizationStatus: AuthorizationStatus.DENIED })

    const results = [await notifeeNotifications.requestPermission(), await notifeeNotifications.requestPermission()]

    expect(results).toEqual([false, true])
    expect(notifee.requestPermission).toHaveBeenCalledTimes(1)
  })
})
