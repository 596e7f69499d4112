import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { useActiveColorScheme } from '@/hooks/use-colors';

/** Keeps the icons of the status bar and of Android's navigation bar legible in the active theme. */
export function SystemBars(): ReactElement {
  const iconStyle = useActiveColorScheme() === 'dark' ? 'light' : 'dark';

  return (
    <>
      <StatusBar style={iconStyle} />
      <NavigationBar style={iconStyle} />
    </>
  );
}
