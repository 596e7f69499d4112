import { getAdvertisingId, requestTrackingPermissionsAsync } from 'expo-tracking-transparency';

/** Android always reports the permission as granted; there, opting out removes the advertising id. */
export async function requestSystemTrackingConsent(): Promise<boolean> {
  const { granted } = await requestTrackingPermissionsAsync();
  return granted && getAdvertisingId() !== null;
}
