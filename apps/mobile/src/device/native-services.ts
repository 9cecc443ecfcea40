import { BottomSheetTextInput } from '@gorhom/bottom-sheet'

import { showConfirmationAlert } from './confirmation-alert'
import type { DeviceServices } from './device-services'
import { NativeTabNavigator } from './NativeTabNavigator'
import { secureTokenStore } from './secure-token-store'

export const nativeServices: DeviceServices = {
  tokenStore: secureTokenStore,
  requestConfirmation: showConfirmationAlert,
  SheetTextInput: BottomSheetTextInput,
  TabNavigator: NativeTabNavigator,
}
