import { BottomSheetTextInput } from '@gorhom/bottom-sheet'

import { showConfirmationAlert } from './confirmation-alert'
import type { DeviceServices } from './device-services'
import { nativeFiles } from './native-files'
import { NativeDatePicker } from './NativeDatePicker'
import { NativeImageViewer } from './NativeImageViewer'
import { notifeeNotifications } from './notifee-notifications'
import { NativeTabNavigator } from './NativeTabNavigator'
import { secureTokenStore } from './secure-token-store'

export const nativeServices: DeviceServices = {
  tokenStore: secureTokenStore,
  files: nativeFiles,
  notifications: notifeeNotifications,
  requestConfirmation: showConfirmationAlert,
  DatePicker: NativeDatePicker,
  ImageViewer: NativeImageViewer,
  SheetTextInput: BottomSheetTextInput,
  TabNavigator: NativeTabNavigator,
}
