import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createFunctions } from '../../../functions/createFunctions.js';
import * as productionEntry from '../../../functions/index.js';
import { readSettings } from '../../../functions/settings.js';

const REQUIRED_SETTINGS = {
  REGION: 'europe-west1',
  MAIL_FROM: 'Upcourt <hello@example.com>',
  SMTP_HOST: '127.0.0.1',
  SMTP_PORT: '587',
  SMTP_USER: 'upcourt',
  SMTP_PASSWORD: 'secret',
  CODE_HASH_KEY: 'k'.repeat(32),
};

beforeEach(() => {
  Object.assign(process.env, REQUIRED_SETTINGS, { FIREBASE_CONFIG: '{"projectId":"demo-club"}' });
});

test('exports every function of the registry, and nothing else', () => {
  assert.deepEqual(Object.keys(productionEntry), Object.keys(createFunctions()).sort());
});

test('a deploy needs only the SMTP password and the hash key as secrets', () => {
  for (const { __endpoint: endpoint } of Object.values(productionEntry)) {
    const secretNames = endpoint.secretEnvironmentVariables.map(({ key }) => key);
    assert.deepEqual(secretNames, ['SMTP_PASSWORD', 'CODE_HASH_KEY']);
  }
});

for (const name of Object.keys(REQUIRED_SETTINGS)) {
  test(`names ${name} when it is missing`, () => {
    process.env[name] = '';
    assert.throws(readSettings, { message: new RegExp(`Missing function settings: ${name}\\.`) });
  });
}

test('rejects a short CODE_HASH_KEY', () => {
  process.env.CODE_HASH_KEY = 'short';
  assert.throws(readSettings, /CODE_HASH_KEY must have at least 32/);
});

test('derives the provider callback from the region and the project', () => {
  assert.equal(
    readSettings().socialSignInUrl,
    'https://europe-west1-demo-club.cloudfunctions.net/socialSignIn',
  );
});

test('social sign-in returns only to the installed app', () => {
  const urls = ['upcourt://sign-in', 'upcourt://sign-in.example.com', 'http://localhost:8081/sign-in'];
  const allowedUrls = urls.filter((url) => readSettings().appUrlPattern.test(url));
  assert.deepEqual(allowedUrls, ['upcourt://sign-in']);
});
