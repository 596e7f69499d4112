// The target of a dynamic import must lie in this directory: Metro serves no lazy bundle from outside its project root.
export { requestSystemTrackingConsent } from '@/lib/tracking-consent';
