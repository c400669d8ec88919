import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Quadhop Dev',
  slug: 'quadhop-dev',
  scheme: 'quadhop',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.quadhop.dev' },
  android: { package: 'app.quadhop.dev' },
  web: { bundler: 'metro', output: 'single' },
  // A development build needs these for its permission texts and the map. Expo Go has its own.
  plugins: [
    'expo-calendar',
    'expo-camera',
    'expo-image-picker',
    'expo-location',
    'expo-notifications',
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY }],
  ],
};

export default config;
