import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'it.aste.app';
const CALENDAR_PERMISSION = 'Aste aggiunge al tuo calendario le date delle aste che scegli.';

const config: ExpoConfig = {
  name: 'Aste',
  slug: 'aste',
  scheme: 'aste',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true, infoPlist: { CFBundleDevelopmentRegion: 'it' } },
  android: { package: APPLICATION_ID },
  locales: { en: './locales/en.json' },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    '@react-native-community/datetimepicker',
    ['expo-localization', { supportedLocales: ['it', 'en'] }],
    [
      'expo-calendar',
      {
        writeOnlyAccess: true,
        calendarPermission: CALENDAR_PERMISSION,
        writeOnlyCalendarPermission: CALENDAR_PERMISSION,
        remindersPermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Aste usa la tua posizione per mostrarti le aste vicine.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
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
