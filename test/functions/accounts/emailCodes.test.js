import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { MINUTE_MS } from '../../../functions/domain/time.js';
import { getCallerNetwork } from '../../../functions/handlers/accounts/callerNetwork.js';
import { getEmailCodeRef } from '../../../functions/handlers/accounts/emailCodes.js';
import { NETWORK_LIMIT } from '../../../functions/handlers/accounts/rateLimits.js';
import { assertRefused, createTestBackend } from '../../support/testBackend.js';
import {
  createEmail,
  getWrongCode,
  readTokenUserId,
  requestCode,
  signInWithCode,
  verifyCode,
} from './signInFixtures.js';

const backend = createTestBackend();
const MIDNIGHT = Date.UTC(2030, 0, 1);

async function issueTestCode(overrides) {
  const email = createEmail();
  return { email, code: await requestCode(backend, email, overrides) };
}

describe('signing in with a code', () => {
  test('creates a verified user on first use', async () => {
    const email = createEmail();
    const user = await backend.auth.getUser(await signInWithCode(backend, email));
    assert.deepEqual([user.email, user.emailVerified], [email, true]);
  });

  test('treats " Ana@Example.com " as ana@example.com', async () => {
    const userId = await signInWithCode(backend, ' Ana@Example.com ');
    assert.equal(backend.sentMail.at(-1).to, 'ana@example.com');
    assert.equal(await signInWithCode(backend, 'ana@example.com'), userId);
  });

  test('treats ana@müller.de and its punycode form as one account', async () => {
    const userId = await signInWithCode(backend, 'ana@müller.de');
    assert.equal(backend.sentMail.at(-1).to, 'ana@xn--mller-kva.de');
    assert.equal(await signInWithCode(backend, 'ana@xn--mller-kva.de'), userId);
  });

  test('accepts a code pasted with spaces', async () => {
    const { email, code } = await issueTestCode();
    assert.ok(
      (await verifyCode(backend, { email, code: ` ${code.slice(0, 3)} ${code.slice(3)}\n` })).customToken,
    );
  });

  test('removes the password of whoever registered the address without verifying it', async () => {
    const email = createEmail();
    await backend.auth.createUser({ email, password: 'not-the-owner' });
    const user = await backend.auth.getUser(await signInWithCode(backend, email));
    assert.deepEqual([user.email, user.emailVerified, user.passwordHash], [email, true, undefined]);
  });

  test('refuses a disabled user', async () => {
    const email = createEmail();
    await backend.auth.createUser({ email, emailVerified: true, disabled: true });
    await assertRefused(signInWithCode(backend, email), 'account-disabled');
  });
});

describe('a code', () => {
  test('is stored without the code or the address in plain text', async () => {
    const { email, code } = await issueTestCode();
    const snapshot = await getEmailCodeRef(backend, email).get();
    assert.doesNotMatch(JSON.stringify([snapshot.id, snapshot.data()]), new RegExp(`\\b${code}\\b|${email}`));
  });

  test('is valid until 10 minutes have passed', async () => {
    const input = await issueTestCode({ now: MIDNIGHT });
    await assertRefused(verifyCode(backend, input, { now: MIDNIGHT + 10 * MINUTE_MS }), 'code-expired');
    assert.ok((await verifyCode(backend, input, { now: MIDNIGHT + 10 * MINUTE_MS - 1 })).customToken);
  });

  test('signs in only one of several parallel attempts', async () => {
    const input = await issueTestCode();
    const outcomes = await Promise.allSettled([1, 2, 3].map(() => verifyCode(backend, input)));
    assert.equal(outcomes.filter(({ status }) => status === 'fulfilled').length, 1);
  });

  test('can be sent again by the attempt that used it', async () => {
    const input = { ...(await issueTestCode()), attemptId: randomUUID() };
    const userId = readTokenUserId(await verifyCode(backend, input));
    assert.equal(readTokenUserId(await verifyCode(backend, input)), userId);
  });

  test('is not valid for another address', async () => {
    const { code } = await issueTestCode();
    await assertRefused(verifyCode(backend, { email: createEmail(), code }), 'code-expired');
  });

  test('still works after 4 wrong tries', async () => {
    const { email, code } = await issueTestCode();
    for (const remainingTryCount of [4, 3, 2, 1]) {
      const attempt = verifyCode(backend, { email, code: getWrongCode(code) });
      assert.deepEqual(await assertRefused(attempt, 'code-wrong'), { remainingTryCount });
    }
    assert.ok((await verifyCode(backend, { email, code })).customToken);
  });

  test('is locked by 5 wrong tries, parallel ones included', async () => {
    const { email, code } = await issueTestCode();
    const outcomes = await Promise.allSettled(
      Array.from({ length: 12 }, () => verifyCode(backend, { email, code: getWrongCode(code) })),
    );
    assert.equal(outcomes.filter(({ reason }) => reason.reason === 'code-wrong').length, 4);
    await assertRefused(verifyCode(backend, { email, code }), 'code-locked');
  });
});

describe('issueEmailCode', () => {
  test('does not consult Auth, so it cannot reveal whether an account exists', async () => {
    const input = { email: createEmail(), requestId: randomUUID() };
    assert.equal(await backend.runCommand(null, 'issueEmailCode', input, { auth: null }), null);
  });

  test('sends one mail for a repeated request', async () => {
    const input = { email: createEmail(), requestId: randomUUID() };
    await backend.runCommand(null, 'issueEmailCode', input);
    await backend.runCommand(null, 'issueEmailCode', input);
    assert.equal(backend.sentMail.filter(({ to }) => to === input.email).length, 1);
  });

  test('sends a new code when a request is repeated after its code expired', async () => {
    const input = { email: createEmail(), requestId: randomUUID() };
    for (const now of [MIDNIGHT, MIDNIGHT + 10 * MINUTE_MS])
      await backend.runCommand(null, 'issueEmailCode', input, { now });
    assert.equal(backend.sentMail.filter(({ to }) => to === input.email).length, 2);
  });

  test('keeps the previous code valid when the mail fails', async () => {
    const input = await issueTestCode();
    const mailer = { send: () => Promise.reject(new Error('Connection refused')) };
    await assertRefused(requestCode(backend, input.email, { mailer }), 'code-not-sent');
    assert.ok((await verifyCode(backend, input)).customToken);
  });

  for (const email of ['ana', 'ana@example', 'ana@example.com, ben@example.com', 'a@b.co\r\nBcc: c@d.co']) {
    test(`refuses ${JSON.stringify(email)}`, () =>
      assertRefused(requestCode(backend, email), 'invalid-input'));
  }
});

describe('rate limits', () => {
  test('an address gets 5 codes in 15 minutes', async () => {
    const email = createEmail();
    for (let count = 0; count < 5; count += 1) await requestCode(backend, email, { now: MIDNIGHT });
    const request = requestCode(backend, email, { now: MIDNIGHT + MINUTE_MS });
    assert.deepEqual(await assertRefused(request, 'address-rate-limited'), { retryAfterMs: 14 * MINUTE_MS });
  });

  test('an address gets 20 codes in a day', async () => {
    const email = createEmail();
    const requestCodeInWindow = (index) =>
      requestCode(backend, email, { now: MIDNIGHT + index * 15 * MINUTE_MS });
    for (let index = 0; index < 20; index += 1) await requestCodeInWindow(index);
    await assertRefused(requestCodeInWindow(20), 'address-rate-limited');
  });

  test('a network at its limit is refused, while another is not', async () => {
    const isolatedBackend = createTestBackend();
    const requestCodeFromAddress = (address) =>
      requestCode(isolatedBackend, createEmail(), { now: MIDNIGHT, headers: { 'x-forwarded-for': address } });
    await requestCodeFromAddress('203.0.113.1');
    const counters = await isolatedBackend.db.collection('rateLimits').listDocuments();
    await Promise.all(counters.map((counterRef) => counterRef.update({ count: NETWORK_LIMIT.maxCount })));

    await assertRefused(requestCodeFromAddress('203.0.113.1'), 'network-rate-limited');
    assert.match(await requestCodeFromAddress('203.0.113.2'), /^\d{6}$/);
  });

  for (const [header, expectedNetwork] of [
    ['203.0.113.1', '203.0.113.1'],
    ['198.51.100.9, 203.0.113.1', '203.0.113.1'],
    ['::ffff:203.0.113.1', '203.0.113.1'],
    ['2001:db8:1:2:a:b:c:d', '2001:db8:1:2'],
    ['2001:db8::a:b', '2001:db8:0:0'],
  ]) {
    test(`X-Forwarded-For "${header}" counts against ${expectedNetwork}`, () =>
      assert.equal(getCallerNetwork({ 'x-forwarded-for': header }), expectedNetwork));
  }
});
