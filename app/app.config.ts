import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

const API_URL = process.env.API_URL;
const APP_VARIANT = process.env.APP_VARIANT;
const GOOGLE_SERVICES_JSON = process.env.GOOGLE_SERVICES_JSON;
const GOOGLE_SERVICES_PLIST = process.env.GOOGLE_SERVICES_PLIST;
const APP_ID = process.env.APP_ID ?? 'app.roomtide';
const BUILD_NUMBER = process.env.BUILD_NUMBER?.trim();

/** Plain http would send session tokens in the clear, so only a development build takes it. */
function serverAddress(): string {
  const protocols = APP_VARIANT === 'development' ? ['https:', 'http:'] : ['https:'];
  if (!API_URL || !URL.canParse(API_URL) || !protocols.includes(new URL(API_URL).protocol)) {
    throw new Error(
      "Set API_URL to the server's https:// address. With APP_VARIANT=development, http:// works too.",
    );
  }
  return new URL(API_URL).href.replace(/\/+$/, '');
}

/** Stores want a higher number at each upload. Version 2.1.3 gives 2010300, with room for 99 more. */
function buildNumber(): number {
  if (!BUILD_NUMBER)
    return version.split('.').reduce((sum, part) => (sum + parseInt(part)) * 100, 0);
  if (!/^[1-9]\d{0,8}$/.test(BUILD_NUMBER)) {
    throw new Error('Set BUILD_NUMBER to a whole number from 1 to 999999999, or leave it unset.');
  }
  return Number(BUILD_NUMBER);
}

const config: ExpoConfig = {
  name: 'Roomtide',
  slug: 'roomtide',
  scheme: 'roomtide',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(buildNumber()),
    supportsTablet: true,
    googleServicesFile: GOOGLE_SERVICES_PLIST,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: buildNumber(),
    googleServicesFile: GOOGLE_SERVICES_JSON,
    // The offline cache tells when a home stands empty, and stays out of cloud backups.
    allowBackup: false,
    // The task manager stores each crossing as a job that outlasts a restart, and throws without this.
    permissions: ['android.permission.RECEIVE_BOOT_COMPLETED'],
    // Expo's template asks for these, and the app needs none.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#0F766E',
    },
  },
  plugins: [
    './plugins/firebase.ts',
    [
      'expo-build-properties',
      {
        ios: {
          // Firebase's iOS SDK comes through Swift Package Manager, which needs dynamic frameworks.
          useFrameworks: 'dynamic',
          // Built with the iOS 27 SDK, an app without scenes is stopped at launch.
          enableSceneSupport: true,
        },
      },
    ],
    './plugins/start-without-scene.ts',
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Roomtide uses your location to place your home, for its weather forecast and for geofencing.',
        locationAlwaysAndWhenInUsePermission:
          'Roomtide switches your home to Away when everyone has left, and back when someone returns. It only learns whether you are at home, never where you go.',
        locationAlwaysPermission: false,
        // The library links Core Motion, so App Store Connect refuses an upload without this.
        motionUsagePermission:
          'Roomtide does not use your motion or fitness activity, and works without it.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    'expo-background-task',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#FAF9F6',
        dark: { backgroundColor: '#0B0F19' },
      },
    ],
    'expo-web-browser',
  ],
  extra: { apiUrl: serverAddress() },
};

export default config;
