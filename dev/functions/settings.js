import { PROJECT_ID } from '../ports.js';

// A path without an origin resolves to whichever host the browser or the phone used for the emulator.
const getFunctionPath = (functionName) => `/${PROJECT_ID}/us-central1/${functionName}`;

/** Replaces the addresses and keys of Google and Apple with those of identityProvider.js. */
export const STAND_IN_PROVIDER = {
  clientId: 'upcourt-development',
  issuer: 'stand-in-provider',
  keys: new TextEncoder().encode('development-only-token-signing-key'),
  authorizationUrl: getFunctionPath('identityProvider'),
};

export const createDevSettings = () => ({
  codeHashKey: 'development-only-key',
  socialSignInUrl: getFunctionPath('socialSignIn'),
  // The browser preview, Expo Go, or a development build.
  appUrlPattern: /^((http|exp):\/\/(localhost|[\d.]+):\d+\/(--\/)?|upcourt:\/\/)(sign-in)?$/,
  providers: { google: STAND_IN_PROVIDER, apple: STAND_IN_PROVIDER },
});
