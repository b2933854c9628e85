import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { Refusal } from '../../domain/refusal.js';
import { MINUTE_MS } from '../../domain/time.js';
import { generateToken, hashToken } from './hashes.js';
import { buildAuthorizationUrl, requireProvider, verifyIdToken } from './identityProviders.js';
import { enforceNetworkLimit } from './rateLimits.js';
import { issueTicket } from './signInTickets.js';
import { consumeToken, issueToken, tokenSchema } from './singleUseTokens.js';

const STATE_LIFETIME_MS = 15 * MINUTE_MS;
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

const startSchema = z.object({
  provider: z.string().max(20),
  verifierHash: tokenSchema,
  appUrl: z.string().max(200),
});

const callbackSchema = z.object({
  state: tokenSchema,
  id_token: z.string().max(8192).default(''),
  error: z.string().max(200).optional(),
});

const sendInvalidRequest = (response) =>
  response
    .status(400)
    .type('text')
    .send('This sign-in link has expired. Close this page and try again in Upcourt.');

const redirectToApp = (response, appUrl, parameters) =>
  response.redirect(303, `${appUrl}?${new URLSearchParams(parameters)}`);

function redirectWithError(response, appUrl, error) {
  if (!(error instanceof Refusal)) logger.error('Endpoint failed: name=socialSignIn', error);
  redirectToApp(response, appUrl, { refusal: error instanceof Refusal ? error.reason : 'server-error' });
}

async function handleStart(context, request, response) {
  const query = startSchema.safeParse(request.query).data;
  if (!query || !context.settings.appUrlPattern.test(query.appUrl)) return sendInvalidRequest(response);

  try {
    const provider = requireProvider(context, query.provider);
    await enforceNetworkLimit(context, request.headers);
    const rawNonce = generateToken();
    const expiresAt = context.now + STATE_LIFETIME_MS;
    const state = await issueToken(context, 'signInStates', { ...query, rawNonce, expiresAt });
    // Firebase expects the token's nonce to be the SHA-256 digest of the credential's `rawNonce`.
    response.redirect(303, buildAuthorizationUrl(context, provider, { state, nonce: hashToken(rawNonce) }));
  } catch (error) {
    redirectWithError(response, query.appUrl, error);
  }
}

async function exchangeIdToken(context, storedState, idToken) {
  const { rawNonce, verifierHash, expiresAt } = storedState;
  if (expiresAt <= context.now) throw new Refusal('provider-sign-in-failed');
  const provider = requireProvider(context, storedState.provider);
  const identity = await verifyIdToken(context, provider, { idToken, nonce: hashToken(rawNonce) });
  return issueTicket(context, {
    ...identity,
    providerId: provider.providerId,
    idToken,
    rawNonce,
    verifierHash,
  });
}

async function handleCallback(context, request, response) {
  const body = callbackSchema.safeParse(request.body).data;
  const storedState = body && (await consumeToken(context, 'signInStates', body.state));
  if (!storedState) return sendInvalidRequest(response);
  const { appUrl } = storedState;
  if (CANCELLATION_ERRORS.includes(body.error)) return redirectToApp(response, appUrl, { cancelled: true });

  try {
    redirectToApp(response, appUrl, { ticket: await exchangeIdToken(context, storedState, body.id_token) });
  } catch (error) {
    redirectWithError(response, appUrl, error);
  }
}

/** The app opens it with GET, and the provider returns to it with POST. */
export const socialSignIn = {
  async run(context, request, response) {
    response.set('Cache-Control', 'no-store');
    const handleRequest = request.method === 'POST' ? handleCallback : handleStart;
    await handleRequest(context, request, response);
  },
};
