import type { ExpoConfig } from 'expo/config';

import packageJson from './package.json' with { type: 'json' };

const APP_IDENTIFIER = 'app.lastbox.checklist';

/** Both splash backgrounds are dark, so a start in the dark theme never flashes a light one. */
const BRAND_COLOR = '#0A527A';
const DARK_BACKGROUND_COLOR = '#0B151C';

const config: ExpoConfig = {
  name: 'Lastbox',
  slug: 'lastbox',
  description: 'Moving day checklist',
  version: packageJson.version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: BRAND_COLOR,
  icon: './assets/icon.png',
  updates: { enabled: false },
  experiments: { reactCompiler: true },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: 1,
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/adaptive-icon.png',
        imageWidth: 240,
        backgroundColor: BRAND_COLOR,
        dark: { image: './assets/adaptive-icon.png', backgroundColor: DARK_BACKGROUND_COLOR },
      },
    ],
    './plugins/withOfflineRelease',
    './plugins/withICloudBackupExclusion',
  ],
};

export default config;
