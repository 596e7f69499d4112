import { render, type RenderResult } from '@testing-library/react-native';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import { ToastOverlay } from '@/components/ui/toast';
import type { Services } from '@/lib/services';
import { AppProviders } from '@/providers';

import { createTestServices } from './test-services';

interface RenderScreenOptions {
  routeParams?: Record<string, string>;
  services?: Partial<Services>;
}

/** Renders a screen or component inside the app's providers, with toasts visible. */
export function renderScreen(element: ReactElement, options: RenderScreenOptions = {}): RenderResult {
  const services = createTestServices(options.services);
  jest.mocked(useLocalSearchParams).mockReturnValue(options.routeParams ?? {});

  function Wrapper({ children }: { children: ReactNode }): ReactElement {
    return (
      <AppProviders services={services}>
        {children}
        <ToastOverlay />
      </AppProviders>
    );
  }

  return render(element, { wrapper: Wrapper });
}
