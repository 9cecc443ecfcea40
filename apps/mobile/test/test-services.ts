import { Platform, TextInput } from 'react-native'

import { AndroidDatePicker } from '@/device/AndroidDatePicker'
import { IosDatePicker } from '@/device/IosDatePicker'
import { NativeImageViewer } from '@/device/NativeImageViewer'
import { NativeTabNavigator } from '@/device/NativeTabNavigator'

import { memoryOutboxFiles } from '../dev/stand-ins/memory-outbox-files'
import { previewFiles } from '../dev/stand-ins/preview-files'

function createMemoryTokenStore(initialToken) {
  let storedToken = initialToken
  return {
    readToken: async () => storedToken,
    async saveToken(token) {
      storedToken = token
    },
    async deleteToken() {
      storedToken = null
    },
  }
}

/** Device services for Jest. Every confirmation is accepted unless a test overrides the mock. */
export function createTestServices(token = null) {
  return {
    tokenStore: createMemoryTokenStore(token),
    // A test's files have data: URIs.
    files: { ...previewFiles, resolveAudioFile: async file => file, shareFile: jest.fn(async () => {}) },
    notifications: {
      requestPermission: jest.fn(async () => true),
      showNotification: jest.fn(async () => {}),
      scheduleNotification: jest.fn(async () => {}),
      cancelScheduledNotification: jest.fn(async () => {}),
      cancelAllNotifications: jest.fn(async () => {}),
      subscribeToTaps: jest.fn(() => () => {}),
    },
    outboxFiles: memoryOutboxFiles,
    openBrowserLogin: jest.fn(async () => null),
    requestConfirmation: jest.fn(async () => true),
    DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
    ImageViewer: NativeImageViewer,
    SheetTextInput: TextInput,
    TabNavigator: NativeTabNavigator,
  }
}
