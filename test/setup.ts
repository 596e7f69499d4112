import AsyncStorage from '@react-native-async-storage/async-storage';
import { notifyManager, onlineManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

import { setApiUrl } from '@/lib/api/client';
import { queryClient } from '@/lib/query-client';

import { installFakeApi, TEST_API_URL } from './fake-api';
import { pauseVideoPlayers } from './mocks/expo-video';
import { resetStores } from './mocks/zustand';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@expo/vector-icons/Ionicons', () => 'Ionicons');
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('./mocks/bottom-sheet'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () =>
  jest.requireActual('./mocks/flash-list-layout'),
);
jest.mock('@shopify/flash-list/dist/recyclerview/hooks/useUnmountAwareCallbacks', () =>
  jest.requireActual('./mocks/flash-list-callbacks'),
);
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(() => [{ languageCode: 'en', languageTag: 'en-US' }]),
}));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-router', () => jest.requireActual('./mocks/expo-router'));
jest.mock('expo-video', () => jest.requireActual('./mocks/expo-video'));
jest.mock('expo-router/react-navigation', () => ({ usePreventRemove: jest.fn() }));
jest.mock('react-native-flash-message', () => jest.requireActual('./mocks/flash-message'));
jest.mock('zustand', () => jest.requireActual('./mocks/zustand'));

configure({ asyncUtilTimeout: 15_000 });
setApiUrl(TEST_API_URL);

// Queries notify their components from a timer, which can fire between two awaited assertions.
notifyManager.setNotifyFunction((notify) => act(notify));

// A finite gcTime leaves timers that keep Jest from exiting.
const { queries, mutations } = queryClient.getDefaultOptions();
queryClient.setDefaultOptions({
  queries: { ...queries, gcTime: Infinity },
  mutations: { ...mutations, gcTime: Infinity },
});

beforeEach(async () => {
  installFakeApi();
  onlineManager.setOnline(true);
  queryClient.clear();
  resetStores();
  await AsyncStorage.clear();
});

afterAll(pauseVideoPlayers);
