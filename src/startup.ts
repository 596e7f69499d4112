import { loadSession } from '@/features/account/session-store';
import { loadSettings } from '@/features/settings/settings-store';
import { startSync } from '@/features/sync/start-sync';
import { setApiUrl } from '@/lib/api/client';
import { loadFonts } from '@/lib/fonts';
import { connectQueriesToDeviceState } from '@/lib/query-client';
import type { Services } from '@/lib/services';

/** Loads what the first frame needs. The splash screen is visible meanwhile, so no task awaits the network. */
export async function startApp(services: Services): Promise<void> {
  setApiUrl(services.apiUrl);
  connectQueriesToDeviceState();

  // Each task has a usable default, so a failure is logged and does not prevent the launch.
  const results = await Promise.allSettled([loadFonts(), loadSettings(), loadSession(services.tokenStorage)]);
  for (const result of results) {
    if (result.status === 'rejected') console.error('A startup task failed', result.reason);
  }
  startSync();
}
