import { TextInput } from 'react-native'

import type { DeviceServices } from '@/device/device-services'

import { memoryOutboxFiles } from './memory-outbox-files'
import { openPopupLogin } from './popup-login'
import { previewFiles } from './preview-files'
import { previewNotifications } from './preview-notifications'
import { PreviewDatePicker } from './PreviewDatePicker'
import { PreviewImageViewer } from './PreviewImageViewer'
import { PreviewTabNavigator } from './PreviewTabNavigator'

const TOKEN_KEY = 'session-token'

export const previewServices: DeviceServices = {
  tokenStore: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    saveToken: async token => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  files: previewFiles,
  notifications: previewNotifications,
  outboxFiles: memoryOutboxFiles,
  openBrowserLogin: openPopupLogin,
  requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
  DatePicker: PreviewDatePicker,
  ImageViewer: PreviewImageViewer,
  SheetTextInput: TextInput,
  TabNavigator: PreviewTabNavigator,
}
