import { TextInput } from 'react-native'

import type { DeviceServices } from '@/device/device-services'

import { PreviewTabNavigator } from './PreviewTabNavigator'

const TOKEN_KEY = 'session-token'

export const previewServices: DeviceServices = {
  tokenStore: {
    readToken: async () => localStorage.getItem(TOKEN_KEY),
    saveToken: async token => localStorage.setItem(TOKEN_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
  },
  requestConfirmation: async ({ title, message }) => window.confirm(`${title}\n\n${message}`),
  SheetTextInput: TextInput,
  TabNavigator: PreviewTabNavigator,
}
