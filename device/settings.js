import Constants from 'expo-constants';

const REQUIRED_SETTINGS = ['FIREBASE_API_KEY', 'FIREBASE_PROJECT_ID', 'FIREBASE_APP_ID'];

/** Returns the build's settings. Throws an error that names each missing one. */
export function readSettings() {
  const { extra } = Constants.expoConfig;
  const missingNames = REQUIRED_SETTINGS.filter((name) => !extra[name]);
  if (missingNames.length > 0) {
    throw new Error(
      `Missing settings: ${missingNames.join(', ')}. Set them in .env (see .env.example) and rebuild.`,
    );
  }
  const functionsRegion = extra.FUNCTIONS_REGION || 'us-central1';
  return {
    firebaseOptions: {
      apiKey: extra.FIREBASE_API_KEY,
      projectId: extra.FIREBASE_PROJECT_ID,
      appId: extra.FIREBASE_APP_ID,
    },
    functionsRegion,
    functionsUrl: `https://${functionsRegion}-${extra.FIREBASE_PROJECT_ID}.cloudfunctions.net`,
    socialProviders: extra.SOCIAL_PROVIDERS?.toLowerCase().match(/\w+/g) ?? [],
    notifierName: extra.NOTIFIER || null,
  };
}
