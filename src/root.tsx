import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';

import { CrashBoundary } from '@/features/crash-reports/crash-boundary';
import type { Services } from '@/lib/services';
import { AppProviders } from '@/providers';
import { startApp } from '@/startup';

void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app');

export function Root({ services }: { services: Services }): ReactElement | null {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void startApp(services).then(() => setIsReady(true));
  }, [services]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <AppProviders services={services}>
      <CrashBoundary>
        <ExpoRoot context={routeContext} />
      </CrashBoundary>
    </AppProviders>
  );
}
