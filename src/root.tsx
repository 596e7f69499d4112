import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect, useState } from 'react';

import { CrashBoundary } from '@/features/crash-reports/crash-boundary';
import type { Services } from '@/lib/services';
import { AppProviders } from '@/providers';
import { startApp } from '@/startup';

void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app');

/** Android mounts Root again in the same runtime when it recreates the activity, as after a font size change. */
let startup: Promise<void> | undefined;

function startAppOnce(services: Services): Promise<void> {
  startup ??= startApp(services);
  return startup;
}

export function Root({ services }: { services: Services }): ReactElement | null {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    void startAppOnce(services).then(() => setIsReady(true));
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
