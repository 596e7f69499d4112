import type { TokenStorage } from '@/lib/services';

const TOKEN_KEY = 'tonelark-preview-token';

/** expo-secure-store has no browser implementation. */
export const browserTokenStorage: TokenStorage = {
  readToken: async () => localStorage.getItem(TOKEN_KEY),
  writeToken: async (token) => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};
