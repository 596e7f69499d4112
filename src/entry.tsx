import { registerRootComponent } from 'expo';
import { Appearance } from 'react-native';

import { startCrashReports } from '@/features/crash-reports/start-crash-reports';
import { createNativeUploadBody } from '@/lib/api/upload-file';
import { secureTokenStorage } from '@/lib/secure-token-storage';
import type { Services } from '@/lib/services';
import { shareTextFile } from '@/lib/share-text-file';
import { requestSystemTrackingConsent } from '@/lib/tracking-consent';
import { Root } from '@/root';

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');

const services: Services = {
  apiUrl,
  tokenStorage: secureTokenStorage,
  createUploadBody: createNativeUploadBody,
  billing: null,
  adSlot: null,
  requestTrackingConsent: requestSystemTrackingConsent,
  shareTextFile,
  setNativeColorScheme: Appearance.setColorScheme,
};

registerRootComponent(() => <Root services={services} />);
