import { TamaguiProvider } from '@tamagui/core';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { useSettingsStore } from '@/features/settings/settings-store';
import { queryClient } from '@/lib/query-client';
import { type Services, ServicesContext } from '@/lib/services';
import { tamaguiConfig } from '@/lib/tamagui-config';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps): ReactElement {
  const theme = useSettingsStore((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';

  useEffect(
    () => services.setNativeColorScheme(theme === 'system' ? 'unspecified' : theme),
    [services, theme],
  );

  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <TamaguiProvider config={tamaguiConfig} defaultTheme={theme === 'system' ? systemScheme : theme}>
          <GestureHandlerRootView>
            <KeyboardProvider>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </TamaguiProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
}
