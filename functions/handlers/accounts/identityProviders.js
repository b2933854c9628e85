import { createRemoteJWKSet, errors, jwtVerify } from 'jose';
import { Refusal } from '../../domain/refusal.js';
import { asciiEmailSchema } from './asciiEmail.js';

// Both providers post the ID token to the callback, so there is no code exchange and no client secret.
const PROVIDERS = {
  google: {
    providerId: 'google.com',
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    keys: createRemoteJWKSet(new URL('https://www.googleapis.com/oauth2/v3/certs')),
    authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
    parameters: { response_type: 'id_token', scope: 'openid email', prompt: 'select_account' },
    // Google is authoritative only for Gmail and Workspace (`hd`). Another mailbox may have changed owner.
    isEmailVerified: (claims) =>
      claims.email_verified === true && (claims.email.endsWith('@gmail.com') || Boolean(claims.hd)),
  },
  apple: {
    providerId: 'apple.com',
    issuer: 'https://appleid.apple.com',
    keys: createRemoteJWKSet(new URL('https://appleid.apple.com/auth/keys')),
    authorizationUrl: 'https://appleid.apple.com/auth/authorize',
    // Apple does not support `id_token` without `code`.
    parameters: { response_type: 'code id_token', scope: 'email' },
    // Apple sends the claim as a boolean or as a string.
    isEmailVerified: (claims) => String(claims.email_verified) === 'true',
  },
};

/** Returns the provider `providerName` merged with its settings. Refuses if they hold no `clientId`. */
export function requireProvider({ settings }, providerName) {
  const isConfigured = Object.hasOwn(PROVIDERS, providerName) && settings.providers[providerName]?.clientId;
  if (!isConfigured) throw new Refusal('provider-unavailable');
  return { ...PROVIDERS[providerName], ...settings.providers[providerName] };
}

export function buildAuthorizationUrl({ settings }, provider, { state, nonce }) {
  const query = new URLSearchParams({
    ...provider.parameters,
    client_id: provider.clientId,
    redirect_uri: settings.socialSignInUrl,
    response_mode: 'form_post',
    state,
    nonce,
  });
  // Apple requires a space as %20.
  return `${provider.authorizationUrl}?${query.toString().replaceAll('+', '%20')}`;
}

async function verifyClaims({ now }, { keys, issuer, clientId }, idToken) {
  try {
    const options = {
      issuer,
      audience: clientId,
      requiredClaims: ['sub', 'exp'],
      currentDate: new Date(now),
    };
    return (await jwtVerify(idToken, keys, options)).payload;
  } catch (error) {
    if (error instanceof errors.JOSEError) throw new Refusal('provider-sign-in-failed');
    throw error;
  }
}

/** Checks the signature, issuer, audience, expiry, nonce and address of `idToken`. */
export async function verifyIdToken(context, provider, { idToken, nonce }) {
  const claims = await verifyClaims(context, provider, idToken);
  if (claims.nonce !== nonce) throw new Refusal('provider-sign-in-failed');
  const email = asciiEmailSchema.safeParse(claims.email).data;
  if (!email || !provider.isEmailVerified({ ...claims, email }))
    throw new Refusal('provider-email-unverified');
  return { subject: claims.sub, email };
}
