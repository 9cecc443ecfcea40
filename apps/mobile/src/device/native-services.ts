import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { Platform } from 'react-native'

import { AndroidDatePicker } from './AndroidDatePicker'
import { openBrowserLogin } from './browser-login'
import { showConfirmationAlert } from './confirmation-alert'
import type { DeviceServices } from './device-services'
import { IosDatePicker } from './IosDatePicker'
import { nativeFiles } from './native-files'
import { nativeOutboxFiles } from './native-outbox-files'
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
  DatePicker: Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker,
  ImageViewer: NativeImageViewer,
  SheetTextInput: BottomSheetTextInput,
  TabNavigator: NativeTabNavigator,
}
