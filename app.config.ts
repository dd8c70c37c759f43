// Lets Expo load the config plugins, which are TypeScript.
import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { DARK_COLORS, DUSK_COLORS, LIGHT_COLORS } from './constants/colors';
import packageJson from './package.json';

const config: ExpoConfig = {
  name: 'Jeda',
  slug: 'jeda',
  description: 'Islamic Screen Time',
  version: packageJson.version,
  scheme: 'jeda',
  platforms: ['android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  backgroundColor: LIGHT_COLORS.surface,
  primaryColor: LIGHT_COLORS.primary,
  icon: './assets/images/icon.png',
  android: {
    package: 'id.jeda.app',
    versionCode: 1,
    allowBackup: false,
    // The predictive gesture would bypass BackHandler.
    predictiveBackGestureEnabled: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/icon-foreground.png',
      backgroundImage: './assets/images/icon-background.png',
      monochromeImage: './assets/images/icon-foreground.png',
      backgroundColor: DUSK_COLORS.top,
    },
    permissions: [
      // Without it, Android 12 and later deliver compass readings too slowly for a smooth dial.
      'android.permission.HIGH_SAMPLING_RATE_SENSORS',
      'android.permission.SCHEDULE_EXACT_ALARM',
    ],
    blockedPermissions: [
      'android.permission.ACCESS_NOTIFICATION_POLICY',
      'android.permission.ACTIVITY_RECOGNITION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-build-properties', { android: { minSdkVersion: 26, enableMinifyInReleaseBuilds: true } }],
    [
      'expo-splash-screen',
      {
        image: './assets/images/splash.png',
        imageWidth: 160,
        backgroundColor: LIGHT_COLORS.surface,
        dark: { backgroundColor: DARK_COLORS.surface },
      },
    ],
    ['expo-audio', { enableBackgroundPlayback: true, enableBackgroundRecording: false }],
    ['expo-secure-store', { configureAndroidBackup: false }],
    // Both languages read left to right, so a phone set to Arabic must not mirror the layout or the word order.
    ['expo-localization', { supportsRTL: false }],
    'expo-location',
    'expo-sqlite',
    './plugins/with-notifee.ts',
    './plugins/with-storage-size.ts',
  ],
};

export default config;
