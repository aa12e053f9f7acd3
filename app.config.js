import packageInfo from './package.json' with { type: 'json' };
import { PALETTES } from './src/constants/designTokens.js';

const { version } = packageInfo;
// The stores want a whole number that grows with each upload: 1.2.3 becomes 10203.
const build = version.split('.').reduce((sum, part) => sum * 100 + Number(part), 0);

const APP_ID = 'app.kerf.cutter';

// Expo's template and expo-file-system ask for the first four, and a Maven dependency could bring
// the others. Debug builds need INTERNET, so withOfflineRelease removes that one.
const BLOCKED_PERMISSIONS = [
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'SYSTEM_ALERT_WINDOW',
  'VIBRATE',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'ACCESS_MEDIA_LOCATION',
  'READ_MEDIA_AUDIO',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'READ_MEDIA_VISUAL_USER_SELECTED',
];

export default {
  name: 'Kerf',
  slug: 'kerf',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  updates: { enabled: false },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(build),
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: build,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS.map((name) => `android.permission.${name}`),
    adaptiveIcon: {
      foregroundImage: './assets/icon-adaptive.png',
      monochromeImage: './assets/icon-monochrome.png',
      backgroundColor: PALETTES.dark.card,
    },
  },
  plugins: [
    // iOS 27 stops an app without scenes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // Both languages read left to right, whatever the phone's own language does.
    ['expo-localization', { supportedLocales: ['en', 'ru'], supportsRTL: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-light.png',
        imageWidth: 128,
        backgroundColor: PALETTES.light.page,
        dark: { image: './assets/splash-dark.png', backgroundColor: PALETTES.dark.page },
      },
    ],
    './plugins/withOfflineRelease.js',
    './plugins/withNoDataExtraction.js',
    './plugins/withNoDocumentsBackup.js',
  ],
};
