import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { ToastHost } from '@/components/ui/toast';
import { useUserRefresh } from '@/features/account/use-user-refresh';
import { CrashBoundary } from '@/features/crash-reports/crash-boundary';
import { PlaybackHost } from '@/features/playback/playback-host';
import { useActiveColorScheme, useColors } from '@/hooks/use-colors';
import { navigateBack } from '@/lib/navigate-back';

/** Puts the tabs beneath a deep-linked screen, so that going back stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout(): ReactElement {
  const colors = useColors();
  const colorScheme = useActiveColorScheme();
  useUserRefresh();

  return (
    <>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        // Each screen hosts its own sheets: iOS would draw a root-level sheet behind a modal screen.
        screenLayout={({ children }) => (
          <CrashBoundary onBack={navigateBack}>
            <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
          </CrashBoundary>
        )}
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen
          name="player"
          options={{ presentation: 'fullScreenModal', animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="sign-in" options={{ presentation: 'fullScreenModal' }} />
      </Stack>
      <PlaybackHost />
      <ToastHost />
    </>
  );
}
