import { APP_LINK_PATHS, DEFAULT_APPLICATION_ID } from '@aste/domain/app-links';
import type { ExpoConfig } from 'expo/config';
import italianTexts from './locales/it.json' with { type: 'json' };

const RELEASE_SETTINGS = ['EXPO_PUBLIC_API_URL', 'GOOGLE_MAPS_IOS_API_KEY', 'GOOGLE_MAPS_ANDROID_API_KEY'];

const environment: Record<string, string | undefined> = process.env;
const applicationId = environment.APPLICATION_ID || DEFAULT_APPLICATION_ID;
// The API and the site share an origin, and both platforms verify links only over HTTPS.
const siteHost = /^https:\/\/([^/:]+)/.exec(environment.EXPO_PUBLIC_API_URL ?? '')?.[1];

// Expo would otherwise produce an app that crashes on its map or cannot reach the API.
function assertReleaseSettings(): void {
  const missingNames = RELEASE_SETTINGS.filter((name) => !environment[name]);
  if (missingNames.length > 0) throw new Error(`A release build requires ${missingNames.join(', ')}`);
  if (!siteHost) throw new Error('A release build requires an https:// origin in EXPO_PUBLIC_API_URL');
}

if (environment.EAS_BUILD_PROFILE && environment.EAS_BUILD_PROFILE !== 'development') assertReleaseSettings();

const appLinkFilter = {
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: APP_LINK_PATHS.map((path) => ({ scheme: 'https', host: siteHost, pathPattern: path.replace('*', '.*') })),
};

const config: ExpoConfig = {
  name: 'Aste',
  slug: 'aste',
  scheme: 'aste',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    supportsTablet: true,
    associatedDomains: siteHost ? [`applinks:${siteHost}`] : undefined,
    infoPlist: { CFBundleDevelopmentRegion: 'it', ITSAppUsesNonExemptEncryption: false },
  },
  android: {
    package: applicationId,
    // The device cache holds a user's favourites and notes.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#0B5563',
    },
    intentFilters: siteHost ? [appLinkFilter] : [],
    // The project template and libraries declare these; the app uses none of them.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  extra: { eas: { projectId: environment.EAS_PROJECT_ID } },
  locales: { it: './locales/it.json', en: './locales/en.json' },
  plugins: [
    // The sitemap is a debugging page, which a release would otherwise include.
    ['expo-router', { sitemap: false }],
    'expo-font',
    'expo-image',
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 120,
        backgroundColor: '#F7F5F1',
        dark: { backgroundColor: '#101517' },
      },
    ],
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['it', 'en'] }],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        calendarPermission: italianTexts.ios.NSCalendarsUsageDescription,
        writeOnlyCalendarPermission: italianTexts.ios.NSCalendarsWriteOnlyAccessUsageDescription,
        remindersPermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: italianTexts.ios.NSLocationWhenInUseUsageDescription,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'react-native-maps',
      {
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
      },
    ],
  ],
};

export default config;
