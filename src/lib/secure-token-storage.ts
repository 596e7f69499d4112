import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from './services';

const TOKEN_KEY = 'session-token';

export const secureTokenStorage: TokenStorage = {
  readToken: () => SecureStore.getItemAsync(TOKEN_KEY),
  writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
};
