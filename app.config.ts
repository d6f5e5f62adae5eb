import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withEntitlementsPlist, withGradleProperties } from 'expo/config-plugins';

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

// Libraries declare these. DETECT_SCREEN_CAPTURE must stay: expo-screen-capture registers its
// callback at start-up, which throws without it.
const UNUSED_PERMISSIONS = [
  'android.permission.ACCESS_BACKGROUND_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.READ_MEDIA_IMAGES',
  'android.permission.RECORD_AUDIO',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
];

// From ShortcutBadger, a dependency of expo-notifications. The app sets no badge.
const LAUNCHER_BADGE_PERMISSIONS = [
  'android.permission.READ_APP_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE',
];

/** expo-notifications always adds the entitlement, and the app's notifications are all local. */
function removePushEntitlement(expoConfig: ExpoConfig): ExpoConfig {
  return withEntitlementsPlist(expoConfig, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });
}

/** Android's default of 6 MB has to hold the curated content and the sign-in together. */
function raiseStorageLimit(expoConfig: ExpoConfig): ExpoConfig {
  return withGradleProperties(expoConfig, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      '64',
    );
    return mod;
  });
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
    blockedPermissions: [...UNUSED_PERMISSIONS, ...LAUNCHER_BADGE_PERMISSIONS],
  },
  plugins: [
    ['expo-router', { sitemap: false }],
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

// A mod that is registered first runs last, so these two see the work of `config.plugins`.
export default removePushEntitlement(raiseStorageLimit(config));
