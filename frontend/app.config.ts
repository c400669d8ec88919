import type { ExpoConfig } from 'expo/config';
import { withAndroidManifest, withInfoPlist, type ConfigPlugin } from 'expo/config-plugins';

const APP_ID = process.env.QUADHOP_APP_ID ?? 'app.quadhop.mobile';
const BRAND_COLOR = '#0F4A50';

const FIREBASE_VARIABLES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
];

const CAMERA_PERMISSION = 'Quadhop uses the camera to scan guests’ passes at your events.';

function assertVariables(names: string[]): void {
  const missingNames = names.filter((name) => !process.env[name]);
  if (missingNames.length > 0)
    throw new Error(`missing environment variables: ${missingNames.join(', ')}`);
}

/** Fails the generation of a native project. A JavaScript export needs no production value. */
const withRequiredVariables: ConfigPlugin = (config) => {
  const iosConfig = withInfoPlist(config, (modConfig) => {
    assertVariables(FIREBASE_VARIABLES);
    return modConfig;
  });
  return withAndroidManifest(iosConfig, (modConfig) => {
    assertVariables([...FIREBASE_VARIABLES, 'GOOGLE_MAPS_ANDROID_API_KEY']);
    return modConfig;
  });
};

const config: ExpoConfig = {
  name: 'Quadhop',
  slug: 'quadhop',
  scheme: 'quadhop',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
    // A backup would copy the sign-in and the cached campus data off the phone.
    allowBackup: false,
    // Without it, Android 12 and later can deliver a reminder up to an hour late.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    // Libraries declare these, but the app uses only system forms and pickers that need none.
    blockedPermissions: [
      'READ_CALENDAR',
      'WRITE_CALENDAR',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_SETTINGS',
    ].map((name) => `android.permission.${name}`),
  },
  plugins: [
    '@react-native-community/datetimepicker',
    [
      'expo-calendar',
      {
        calendarPermission: 'Quadhop adds the events that you choose to your calendar.',
        // The library does not load without this entry. The app never asks for the permission.
        remindersPermission: 'Quadhop does not read or change your reminders.',
      },
    ],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Quadhop uses the picture that you pick as a flyer or in a post.',
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Quadhop uses your location to show walking times and nearby stops.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
  ],
};

export default withRequiredVariables(config);
