import { TextInput } from 'react-native'

import { NativeTabNavigator } from '@/device/NativeTabNavigator'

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
    requestConfirmation: jest.fn(async () => true),
    SheetTextInput: TextInput,
    TabNavigator: NativeTabNavigator,
  }
}
