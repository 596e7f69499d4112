import { Stack } from 'expo-router';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { SheetHost } from '@/components/ui/sheet-host';
import { SystemBars } from '@/components/ui/system-bars';
import { ToastOverlay } from '@/components/ui/toast';
import { useUserRefresh } from '@/features/account/use-user-refresh';
import { CrashBoundary } from '@/features/crash-reports/crash-boundary';
import { PlaybackHost } from '@/features/playback/playback-host';
import { useColors } from '@/hooks/use-colors';
import { navigateBack } from '@/lib/navigate-back';

/** Puts the tabs beneath a deep-linked screen, so that going back stays in the app. */
export const unstable_settings = { anchor: '(tabs)' };

function ScreenLayout({ isModal, children }: { isModal: boolean; children: ReactNode }): ReactElement {
  // Each screen hosts its own sheets: iOS would draw a root-level sheet behind a modal screen.
  const screen = (
    <CrashBoundary onBack={navigateBack}>
      <SheetHost>{children}</SheetHost>
    </CrashBoundary>
  );
  // Under a modal screen, iOS takes the root view out of the window, so its insets do not follow a rotation.
  return isModal && Platform.OS === 'ios' ? <SafeAreaProvider>{screen}</SafeAreaProvider> : screen;
}

export default function RootLayout(): ReactElement {
  const colors = useColors();
  useUserRefresh();

  // The native root view shows at the edges during rotation and screen transitions.
  useEffect(() => {
    void setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  return (
    <>
      <SystemBars />
      <Stack
        screenLayout={({ options, children }) => (
          <ScreenLayout isModal={options.presentation === 'fullScreenModal'}>{children}</ScreenLayout>
        )}
        screenOptions={{ headerShown: false, contentStyle: { backgroundColor: colors.background } }}
      >
        <Stack.Screen name="(tabs)" />
        {/* From iOS 26, a swipe anywhere goes back, which would take over a drag along the waveform. */}
        <Stack.Screen name="editor/song/[id]" options={{ fullScreenGestureEnabled: false }} />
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
      <ToastOverlay />
    </>
  );
}
