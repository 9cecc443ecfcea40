import { BottomSheetTextInput } from '@gorhom/bottom-sheet'

import { openBrowserLogin } from './browser-login'
import { showConfirmationAlert } from './confirmation-alert'
import type { DeviceServices } from './device-services'
import { nativeFiles } from './native-files'
import { nativeOutboxFiles } from './native-outbox-files'
import { NativeDatePicker } from './NativeDatePicker'
import { NativeImageViewer } from './NativeImageViewer'
import { NativeTabNavigator } from './NativeTabNavigator'
import { notifeeNotifications } from './notifee-notifications'
import { secureTokenStore } from './secure-token-store'

export const nativeServices: DeviceServices = {
  tokenStore: secureTokenStore,
  files: nativeFiles,
  notifications: notifeeNotifications,
  outboxFiles: nativeOutboxFiles,
  openBrowserLogin,
  requestConfirmation: showConfirmationAlert,
  DatePicker: NativeDatePicker,
  ImageViewer: NativeImageViewer,
  SheetTextInput: BottomSheetTextInput,
  TabNavigator: NativeTabNavigator,
}
