import type { ExpoConfig } from 'expo/config';

const REQUIRED_VARIABLES = [
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_FIREBASE_PROJECT_ID',
  'EXPO_PUBLIC_FIREBASE_APP_ID',
  'EXPO_PUBLIC_OPERATOR_EMAIL',
  'APP_IDENTIFIER',
  'PASSKEY_DOMAIN',
];

const environment = process.env;
const missingVariables = REQUIRED_VARIABLES.filter((name) => !environment[name]);
if (missingVariables.length > 0) {
  throw new Error(
    `Missing release configuration: ${missingVariables.join(', ')}. See .env.example.`,
  );
}

const config: ExpoConfig = {
  name: 'Emmaus',
  slug: 'emmaus',
  scheme: 'emmaus',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icons/icon.png',
  ios: {
    bundleIdentifier: environment.APP_IDENTIFIER,
    supportsTablet: true,
    associatedDomains: [`webcredentials:${environment.PASSKEY_DOMAIN}`],
    infoPlist: { NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: environment.APP_IDENTIFIER,
    // A cloud backup would hold the refresh token and drafts.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icons/adaptive-foreground.png',
      monochromeImage: './assets/icons/adaptive-monochrome.png',
      backgroundColor: '#2B1A52',
    },
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      'android.permission.CAMERA',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-router',
    [
      'expo-splash-screen',
      {
        image: './assets/icons/splash.png',
        imageWidth: 160,
        backgroundColor: '#FAF9FB',
        dark: { backgroundColor: '#131019' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Emmaus uses your rough area to show what is near you. It is shared only if you turn sharing on.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Emmaus uses the photo you choose as your profile picture.',
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false }],
    ['expo-notifications', { icon: './assets/icons/notification.png' }],
    ['expo-secure-store', { faceIDPermission: false }],
  ],
  experiments: { typedRoutes: true },
};

export default config;
