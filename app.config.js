const BRAND_COLOR = '#14532d';

const { env } = process;
const applicationId = env.APPLICATION_ID || 'app.upcourt.mobile';

export default {
  name: 'Upcourt',
  slug: 'upcourt',
  version: '1.0.0',
  scheme: 'upcourt',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: applicationId, config: { usesNonExemptEncryption: false } },
  android: {
    package: applicationId,
    adaptiveIcon: { foregroundImage: './assets/logo.png', backgroundColor: BRAND_COLOR },
    // The persisted cache holds the arena's members-only data.
    allowBackup: false,
    blockedPermissions: ['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'].map(
      (name) => `android.permission.${name}`,
    ),
  },
  plugins: [
    // The iOS 27 SDK requires the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    'expo-font',
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 220, backgroundColor: BRAND_COLOR }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Upcourt uses your location to list the nearest arenas. Your exact location stays on this phone.',
        motionUsagePermission: false,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    [
      'react-native-maps',
      { androidGoogleMapsApiKey: env.GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: env.GOOGLE_MAPS_IOS_KEY },
    ],
  ],
  extra: {
    FIREBASE_API_KEY: env.FIREBASE_API_KEY,
    FIREBASE_PROJECT_ID: env.FIREBASE_PROJECT_ID,
    FIREBASE_APP_ID: env.FIREBASE_APP_ID,
    FUNCTIONS_REGION: env.FUNCTIONS_REGION,
    SOCIAL_PROVIDERS: env.SOCIAL_PROVIDERS,
    NOTIFIER: env.NOTIFIER,
  },
};
