import * as SecureStore from 'expo-secure-store'

import type { TokenStore } from './device-services'

const TOKEN_KEY = 'session-token'

export const secureTokenStore: TokenStore = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  saveToken: token => SecureStore.setItemAsync(TOKEN_KEY, token),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
}
