import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { useSessionStore } from '@/features/account/session-store';
import { type AdSlot, useServices } from '@/lib/services';

/** Renders nothing, and asks for no consent, when ads are removed or the entry point has no AdSlot. */
export function AdBanner(): ReactElement | null {
  const { adSlot } = useServices();
  const areAdsRemoved = useSessionStore((session) => session.user?.adsRemoved ?? false);
  return adSlot && !areAdsRemoved ? <ConsentAwareBanner adSlot={adSlot} /> : null;
}

function ConsentAwareBanner({ adSlot }: { adSlot: AdSlot }): ReactElement {
  const { requestTrackingConsent } = useServices();
  // The system prompts only once. Later calls report the current setting, which can change while the app is away.
  const consent = useQuery({
    queryKey: ['tracking-consent'],
    queryFn: requestTrackingConsent,
    staleTime: 0,
    gcTime: 0,
  });
  return <adSlot.Banner isPersonalized={consent.isSuccess && consent.data} />;
}
