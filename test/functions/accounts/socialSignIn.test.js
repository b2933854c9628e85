import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { generateKeyPair, SignJWT } from 'jose';
import { HOUR_MS, MINUTE_MS } from '../../../functions/domain/time.js';
import { generateToken, hashToken } from '../../../functions/handlers/accounts/hashes.js';
import { socialSignIn } from '../../../functions/handlers/accounts/socialSignIn.js';
import { assertRefused, createTestBackend } from '../../support/testBackend.js';
import { createEmail, signInWithCode } from './signInFixtures.js';

const APP_URL = 'upcourt://sign-in';
const backend = createTestBackend();
const providerKeyPair = await generateKeyPair('RS256');
const otherKeyPair = await generateKeyPair('RS256');
const providerSettings = { clientId: 'upcourt', keys: providerKeyPair.publicKey };
const settings = { ...backend.settings, providers: { google: providerSettings, apple: providerSettings } };

/** Returns `{ status, url, parameters }`, where `url` is the redirect target without its query. */
async function callEndpoint(request, overrides) {
  const result = {};
  const response = {
    set: () => response,
    type: () => response,
    send: () => response,
    status(status) {
      result.status = status;
      return response;
    },
    redirect(status, location) {
      const [url, query] = location.split('?');
      Object.assign(result, { status, url, parameters: Object.fromEntries(new URLSearchParams(query)) });
    },
  };
  // Unlike a command's context, an endpoint's has no `headers`.
  const context = backend.createContext({ settings, headers: undefined, ...overrides });
  await socialSignIn.run(context, { headers: {}, ...request }, response);
  return result;
}

async function startSignIn(queryOverrides, overrides) {
  const verifier = generateToken();
  const query = { provider: 'google', verifierHash: hashToken(verifier), appUrl: APP_URL, ...queryOverrides };
  return { verifier, ...(await callEndpoint({ method: 'GET', query }, overrides)) };
}

const postCallback = (body, overrides) => callEndpoint({ method: 'POST', body }, overrides);

async function completeAuthorization({
  provider = 'google',
  claims,
  keyPair = providerKeyPair,
  overrides,
} = {}) {
  const { verifier, url, parameters } = await startSignIn({ provider });
  const idToken = await new SignJWT({
    iss: new URL(url).origin,
    aud: 'upcourt',
    sub: randomUUID(),
    exp: (Date.now() + HOUR_MS) / 1000,
    nonce: parameters.nonce,
    email: createEmail('gmail.com'),
    email_verified: true,
    ...claims,
  })
    .setProtectedHeader({ alg: 'RS256' })
    .sign(keyPair.privateKey);
  const body = { state: parameters.state, id_token: idToken };
  return { verifier, body, nonce: parameters.nonce, ...(await postCallback(body, overrides)) };
}

const redeemTicket = ({ parameters, verifier }, overrides) =>
  backend.runCommand(null, 'signIn.redeemTicket', { ticket: parameters.ticket, verifier }, overrides);

describe('starting', () => {
  for (const [provider, expectedUrl, expectedResponseType] of [
    ['google', 'https://accounts.google.com/o/oauth2/v2/auth', 'id_token'],
    ['apple', 'https://appleid.apple.com/auth/authorize', 'code id_token'],
  ]) {
    test(`asks ${provider} to post an ID token`, async () => {
      const { url, parameters } = await startSignIn({ provider });
      assert.deepEqual(
        [url, parameters.response_type, parameters.response_mode, parameters.redirect_uri],
        [expectedUrl, expectedResponseType, 'form_post', settings.socialSignInUrl],
      );
    });
  }

  test('redirects nowhere when the target is not the app', async () => {
    const { status, url } = await startSignIn({ appUrl: 'https://example.com/upcourt://sign-in' });
    assert.deepEqual([status, url], [400, undefined]);
  });

  for (const provider of ['apple', 'constructor']) {
    test(`returns to the app when "${provider}" is not configured`, async () => {
      const overrides = { settings: { ...settings, providers: { apple: { clientId: '' } } } };
      const { url, parameters } = await startSignIn({ provider }, overrides);
      assert.deepEqual([url, parameters], [APP_URL, { refusal: 'provider-unavailable' }]);
    });
  }
});

describe('the callback', () => {
  for (const error of ['access_denied', 'user_cancelled_authorize']) {
    test(`reports ${error} as a cancellation`, async () => {
      const { state } = (await startSignIn()).parameters;
      assert.deepEqual((await postCallback({ state, error })).parameters, { cancelled: 'true' });
    });
  }

  test('rejects a state that it did not issue', async () => {
    assert.equal((await postCallback({ state: generateToken(), id_token: 'token' })).status, 400);
  });

  test('rejects a replayed state', async () => {
    assert.equal((await postCallback((await completeAuthorization()).body)).status, 400);
  });

  for (const [description, options] of [
    ['another nonce', { claims: { nonce: generateToken() } }],
    ['no nonce', { claims: { nonce: undefined } }],
    ['another audience', { claims: { aud: 'another-app' } }],
    ['another issuer', { claims: { iss: 'https://appleid.apple.com' } }],
    ['an expired token', { claims: { exp: 1 } }],
    ['another signing key', { keyPair: otherKeyPair }],
    ['an expired state', { overrides: { now: Date.now() + 30 * MINUTE_MS } }],
  ]) {
    test(`issues no ticket for ${description}`, async () => {
      assert.deepEqual((await completeAuthorization(options)).parameters, {
        refusal: 'provider-sign-in-failed',
      });
    });
  }

  for (const [description, options] of [
    ['no address', { claims: { email: undefined } }],
    ['an unverified Google address', { claims: { email_verified: false } }],
    ['an address that Google does not host', { claims: { email: 'ana@example.com' } }],
    ['an unverified Apple address', { provider: 'apple', claims: { email_verified: 'false' } }],
  ]) {
    test(`issues no ticket for ${description}`, async () => {
      assert.deepEqual((await completeAuthorization(options)).parameters, {
        refusal: 'provider-email-unverified',
      });
    });
  }
});

describe('a ticket', () => {
  test('is traded for the ID token and its raw nonce', async () => {
    const authorization = await completeAuthorization();
    const { providerId, idToken, rawNonce } = await redeemTicket(authorization);
    assert.deepEqual(
      [providerId, idToken, hashToken(rawNonce)],
      ['google.com', authorization.body.id_token, authorization.nonce],
    );
  });

  test('is single-use', async () => {
    const authorization = await completeAuthorization();
    await redeemTicket(authorization);
    await assertRefused(redeemTicket(authorization), 'provider-sign-in-failed');
  });

  test('requires its verifier', async () => {
    const authorization = { ...(await completeAuthorization()), verifier: generateToken() };
    await assertRefused(redeemTicket(authorization), 'provider-sign-in-failed');
  });

  test('expires after 2 minutes', async () => {
    const redemption = redeemTicket(await completeAuthorization(), { now: Date.now() + 2 * MINUTE_MS });
    await assertRefused(redemption, 'provider-sign-in-failed');
  });
});

describe('one address is one account', () => {
  for (const [provider, providerClaims] of [
    ['google', { hd: 'example.com' }],
    ['apple', { email_verified: 'true' }],
  ]) {
    test(`by code, then with ${provider}`, async () => {
      const claims = { ...providerClaims, sub: randomUUID(), email: createEmail() };
      const userId = await signInWithCode(backend, claims.email);
      await redeemTicket(await completeAuthorization({ provider, claims }));
      assert.equal((await backend.auth.getUserByProviderUid(`${provider}.com`, claims.sub)).uid, userId);
    });
  }

  test('a returning identity keeps its account after its address changes', async () => {
    const [sub, newEmail] = [randomUUID(), createEmail('gmail.com')];
    await redeemTicket(await completeAuthorization({ claims: { sub } }));
    await redeemTicket(await completeAuthorization({ claims: { sub, email: newEmail } }));
    await assert.rejects(backend.auth.getUserByEmail(newEmail), { code: 'auth/user-not-found' });
  });

  test('with a provider, then by code', async () => {
    const claims = { sub: randomUUID(), email: createEmail('gmail.com') };
    await redeemTicket(await completeAuthorization({ claims }));
    const { uid } = await backend.auth.getUserByProviderUid('google.com', claims.sub);
    assert.equal(await signInWithCode(backend, claims.email), uid);
  });
});
