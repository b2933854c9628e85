import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { saveFirstProfile } from '../../firebase/profileWrites.js';
import {
  createProfile,
  displayNameSchema,
  NOTIFICATION_CHANNELS,
  NOTIFICATION_TOPICS,
} from '../../functions/domain/profile.js';
import { createRulesEnvironment } from './rulesEnvironment.js';

const environment = await createRulesEnvironment('demo-rules-profile');
after(environment.cleanUp);

const createSampleProfile = (userId) =>
  createProfile({ userId, displayName: 'Ana Alves' }, Date.UTC(2027, 0, 1));

await environment.seedDocuments({ 'users/ana': createSampleProfile('ana'), 'deletedUsers/deleted': {} });
const profileRef = environment.connectAs('ana').doc('users/ana');

const writeProfileAs = (callerId, userId) =>
  environment.connectAs(callerId).doc(`users/${userId}`).set(createSampleProfile(userId));

test('a user creates their own profile', () => assertSucceeds(writeProfileAs('ben', 'ben')));

test('the app resends an edited first profile after a lost reply', async () => {
  const db = environment.connectAs('dora');
  const profile = createSampleProfile('dora');
  await saveFirstProfile({ db }, profile);
  await saveFirstProfile({ db }, { ...profile, displayName: 'Dora Dias', createdAt: profile.createdAt + 1 });
  assert.deepEqual((await db.doc('users/dora').get()).data(), { ...profile, displayName: 'Dora Dias' });
});

test('a user cannot create the profile of another', () => assertFails(writeProfileAs('ben', 'carla')));

test('a user cannot overwrite the profile of another', () => assertFails(writeProfileAs('ben', 'ana')));

test('a signed-out caller cannot create a profile', () => assertFails(writeProfileAs(null, 'carla')));

test('the token of a deleted account cannot recreate its profile', () =>
  assertFails(writeProfileAs('deleted', 'deleted')));

test('a profile with a missing field is denied', () => {
  const { hand, ...incompleteProfile } = createSampleProfile('ana');
  return assertFails(profileRef.set(incompleteProfile));
});

const ALLOWED_CHANGES = [
  { displayName: 'Li' },
  { displayName: 'é'.repeat(40) },
  { phone: '+351912345678' },
  { phone: null },
  { hand: 'left' },
  { sharePhone: true },
  { mutedNotifications: [...NOTIFICATION_CHANNELS, ...NOTIFICATION_TOPICS] },
];

const DENIED_CHANGES = [
  { role: 'organizer' },
  { isPaid: true },
  { authSubject: 'ben' },
  { createdAt: 0 },
  { displayName: 'A' },
  { displayName: 'a'.repeat(41) },
  { displayName: '   ' },
  { displayName: 'Ana\nBcc: x' },
  { displayName: 42 },
  { phone: 'call me' },
  { hand: 'both' },
  { sharePhone: 'yes' },
  { mutedNotifications: ['unknown'] },
];

for (const change of ALLOWED_CHANGES) {
  test(`the owner may write ${JSON.stringify(change)}`, () => assertSucceeds(profileRef.update(change)));
}

for (const change of DENIED_CHANGES) {
  test(`the owner may not write ${JSON.stringify(change)}`, () => assertFails(profileRef.update(change)));
}

for (const displayName of ['Seán O’Brien-Lee', '李娜', 'علی\u200cرضا', '🎾'.repeat(40), 'Former player Jr']) {
  test(`the schema and the rules both accept the name ${displayName}`, async () => {
    assert.equal(displayNameSchema.parse(displayName), displayName);
    await assertSucceeds(profileRef.update({ displayName }));
  });
}

for (const displayName of [
  'Former player',
  'FORMER-PLAYER.',
  'Ana \u202eselvA',
  'Ana\u2067 Alves',
  'Ana\u200bAlves',
  'Ana  Alves',
  'Ana\u2028Alves',
  '\u200b\u200b',
  '\u200d\u2060',
  '\u3164\u3164',
]) {
  test(`neither the schema nor the rules store the name ${encodeURI(displayName)}`, async () => {
    assert.notEqual(displayNameSchema.safeParse(displayName).data, displayName);
    await assertFails(profileRef.update({ displayName }));
  });
}
