import { createNativeUploadBody } from '@/lib/api/upload-file';
import type { Services, TokenStorage } from '@/lib/services';

import { TEST_API_URL } from './fake-api';

function createMemoryTokenStorage(): TokenStorage {
  let storedToken: string | null = null;

  return {
    readToken: async () => storedToken,
    writeToken: async (token) => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
}

export function createTestServices(overrides: Partial<Services> = {}): Services {
  return {
    apiUrl: TEST_API_URL,
    tokenStorage: createMemoryTokenStorage(),
    createUploadBody: createNativeUploadBody,
    billing: null,
    adSlot: null,
    requestTrackingConsent: async () => false,
    shareTextFile: async () => undefined,
    setNativeColorScheme: () => undefined,
    ...overrides,
  };
}
