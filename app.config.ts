import type { ExpoConfig } from 'expo/config';
import { withGradleProperties } from 'expo/config-plugins';

import englishPermissionTexts from './assets/locales/en.json';
import { version } from './package.json';

const APPLICATION_ID = 'app.tonelark';
const BRAND_COLOR = '#D03126';

const config: ExpoConfig = {
  name: 'Tonelark',
  slug: 'tonelark',
  version,
  scheme: 'tonelark',
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/images/icon.png',
  locales: { en: './assets/locales/en.json', es: './assets/locales/es.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // Libraries declare these for features that the app does not use. It reads files through the system pickers.
    blockedPermissions: [
      'android.permission.CAMERA',
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.ACCESS_WIFI_STATE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    'expo-font',
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-navigation-bar', { enforceContrast: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-video', { supportsBackgroundPlayback: true }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: englishPermissionTexts.ios.NSPhotoLibraryUsageDescription,
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    [
      'expo-tracking-transparency',
      { userTrackingPermission: englishPermissionTexts.ios.NSUserTrackingUsageDescription },
    ],
  ],
  experiments: { typedRoutes: true, reactCompiler: true },
};

// Android's default of 6 MB cannot hold a full vocabulary and the offline cache.
export default withGradleProperties(config, (gradleConfig) => {
  gradleConfig.modResults.push({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '64' });
  return gradleConfig;
});
