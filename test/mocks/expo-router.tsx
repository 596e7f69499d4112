import { type EffectCallback, useEffect } from 'react';

/** Tests import `router` from 'expo-router' and assert on its calls. */
export const router = {
  back: jest.fn(),
  canGoBack: jest.fn(() => true),
  dismiss: jest.fn(),
  dismissTo: jest.fn(),
  navigate: jest.fn(),
  replace: jest.fn(),
  setParams: jest.fn(),
};

const navigation = { addListener: jest.fn(() => jest.fn()), dispatch: jest.fn(), setOptions: jest.fn() };

export const useRouter = () => router;
export const useNavigation = () => navigation;
export const useLocalSearchParams = jest.fn(() => ({}));
export const usePathname = jest.fn(() => '/');
export const useIsFocused = () => true;
export const useScrollToTop = jest.fn();
export const Redirect = jest.fn(() => null);

export function useFocusEffect(effect: EffectCallback): void {
  useEffect(effect, [effect]);
}
