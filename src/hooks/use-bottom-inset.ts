import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/layout';

import { useIsShortWindow } from './use-is-short-window';

/** The height that the tab bar and now-playing bar cover, including the safe area; null outside the tabs. */
export const DockHeightContext = createContext<number | null>(null);

/** The bottom padding with which scrolling content ends clear of the dock or the home indicator. */
export function useBottomInset(): number {
  const safeAreaInsets = useSafeAreaInsets();
  const margin = useIsShortWindow() ? spacing.xs : spacing.lg;
  return (use(DockHeightContext) ?? safeAreaInsets.bottom) + margin;
}
