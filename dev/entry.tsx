// Must be the first import, for Fast Refresh in the browser preview.
import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Appearance, Platform } from 'react-native';

import { startCrashReports } from '@/features/crash-reports/start-crash-reports';
import { createNativeUploadBody } from '@/lib/api/upload-file';
import { secureTokenStorage } from '@/lib/secure-token-storage';
import type { Services } from '@/lib/services';
import { shareTextFile } from '@/lib/share-text-file';
import { Root } from '@/root';

import { browserTokenStorage } from './browser-token-storage';
import { createBrowserUploadBody } from './browser-upload-body';
import { downloadTextFile } from './download-text-file';
import { fakeAdSlot } from './fake-ad-slot';
import { fakeBilling } from './fake-billing';
import { FakeStoreDialog } from './fake-store-dialog';

const DEFAULT_API_PORT = '3000';
/** Set by the end-to-end tests, so that one exported preview works on any port. */
const testApiUrl = (globalThis as { TONELARK_API_URL?: string }).TONELARK_API_URL;
const isBrowser = Platform.OS === 'web';

/** The API runs on the machine that serves the bundle, so a phone on the same network reaches both. */
function getDevelopmentApiUrl(): string {
  const host = isBrowser ? location.hostname : Constants.expoConfig?.hostUri?.split(':')[0];
  return `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? DEFAULT_API_PORT}`;
}

/** Importing expo-tracking-transparency crashes the browser preview, which counts as a refusal. */
async function requestTrackingConsent(): Promise<boolean> {
  return !isBrowser && (await import('./system-tracking-consent')).requestSystemTrackingConsent();
}

startCrashReports(process.env.EXPO_PUBLIC_SENTRY_DSN);

const services: Services = {
  apiUrl: testApiUrl ?? process.env.EXPO_PUBLIC_API_URL ?? getDevelopmentApiUrl(),
  tokenStorage: isBrowser ? browserTokenStorage : secureTokenStorage,
  createUploadBody: isBrowser ? createBrowserUploadBody : createNativeUploadBody,
  billing: fakeBilling,
  adSlot: fakeAdSlot,
  requestTrackingConsent,
  shareTextFile: isBrowser ? downloadTextFile : shareTextFile,
  setNativeColorScheme: isBrowser ? () => undefined : Appearance.setColorScheme,
};

registerRootComponent(() => (
  <>
    <Root services={services} />
    <FakeStoreDialog />
  </>
));
