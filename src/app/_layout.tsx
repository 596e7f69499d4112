import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';

import { SheetHost } from '@/components/ui/sheet-host';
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

  // The native root view shows at the edges during rotation and screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      <Stack
        // Each screen hosts its own sheets: iOS would draw a root-level sheet behind a modal screen.
        screenLayout={({ children }) => (
          <CrashBoundary onBack={navigateBack}>
            <SheetHost>{children}</SheetHost>
          </CrashBoundary>
        )}
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      >
        <Stack.Screen name="(tabs)" />
        <Stack.Screen
          name="player"
          options={{ presentation: 'fullScreenModal', animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="grammar" options={{ presentation: 'fullScreenModal' }} />
        <Stack.Screen name="tutor" options={{ presentation: 'fullScreenModal' }} />
        <Stack.Screen name="review" options={{ presentation: 'fullScreenModal' }} />
        <Stack.Screen name="song/[id]/words" options={{ presentation: 'fullScreenModal' }} />
        <Stack.Screen name="song/[id]/practice" options={{ presentation: 'fullScreenModal' }} />
        <Stack.Screen name="sign-in" options={{ presentation: 'fullScreenModal' }} />
      </Stack>
      <PlaybackHost />
      <ToastHost />
    </>
  );
}
