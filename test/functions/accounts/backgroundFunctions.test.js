import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createUser } from '../../../dev/demo/members.js';
import { findEntry } from '../../../functions/domain/standings.js';
import { syncDisplayName } from '../../../functions/handlers/accounts/syncDisplayName.js';
import { createTestBackend } from '../../support/testBackend.js';
import { createTestClub } from '../../support/testClub.js';

const backend = createTestBackend();

describe('syncDisplayName', () => {
  /** Updates the profile, and returns the event that Firestore would deliver. */
  async function renameUser(userId, displayName) {
    const userRef = backend.db.doc(`users/${userId}`);
    const before = await userRef.get();
    await userRef.update({ displayName });
    return { params: { userId }, data: { before, after: await userRef.get() } };
  }

  const deliverEvent = (event) => syncDisplayName.run(backend.createContext(), event);

  async function readNameCopies(club, userId) {
    const membership = await backend.db.doc(`memberships/${userId}`).get();
    return [membership.get('displayName'), findEntry(await club.readStandings(), userId)?.displayName];
  }

  test('copies a new name to the membership and the standings', async () => {
    const club = await createTestClub(backend, { playerCount: 1 });
    await deliverEvent(await renameUser(club.playerIds[0], 'Ana Silva'));
    assert.deepEqual(await readNameCopies(club, club.playerIds[0]), ['Ana Silva', 'Ana Silva']);
  });

  test('keeps the latest name when events repeat and arrive out of order', async () => {
    const club = await createTestClub(backend, { playerCount: 1 });
    const firstEvent = await renameUser(club.playerIds[0], 'Ana Silva');
    const secondEvent = await renameUser(club.playerIds[0], 'Ana Costa');
    for (const event of [secondEvent, firstEvent, firstEvent]) await deliverEvent(event);
    assert.deepEqual(await readNameCopies(club, club.playerIds[0]), ['Ana Costa', 'Ana Costa']);
  });

  test('renames a pending request without touching the standings', async () => {
    const club = await createTestClub(backend, { playerCount: 1 });
    const userId = await createUser(backend, { displayName: 'Pedro Lima' });
    await club.runCommand(userId, 'arenas.requestToJoin');
    await deliverEvent(await renameUser(userId, 'Pedro Costa'));
    assert.deepEqual(await readNameCopies(club, userId), ['Pedro Costa', undefined]);
  });

  test('stores nothing when the event arrives after the account is deleted', async () => {
    const club = await createTestClub(backend, { playerCount: 1 });
    const event = await renameUser(club.playerIds[0], 'Ana Silva');
    await backend.runCommand(club.playerIds[0], 'deleteAccount');
    await deliverEvent(event);
    assert.deepEqual(await readNameCopies(club, club.playerIds[0]), [undefined, undefined]);
  });
});

describe('deleteExpiredDocuments', () => {
  const NOW = 1000;

  for (const path of [
    'emailCodes',
    'rateLimits',
    'signInStates',
    'signInTickets',
    'deletedUsers',
    'users/ana/notifications',
    'arenas/riverside/slots',
    'arenas/riverside/days',
  ]) {
    test(`deletes only the expired documents of ${path}`, async () => {
      const [expiredRef, validRef] = [backend.db.doc(`${path}/expired`), backend.db.doc(`${path}/valid`)];
      await Promise.all([expiredRef.set({ expiresAt: NOW }), validRef.set({ expiresAt: NOW + 1 })]);
      await backend.runJob('deleteExpiredDocuments', { now: NOW });
      assert.deepEqual([(await expiredRef.get()).exists, (await validRef.get()).exists], [false, true]);
    });
  }

  test('deletes a backlog of more than one batch', async () => {
    const days = backend.db.collection('arenas/backlog/days');
    const batch = backend.db.batch();
    for (let index = 0; index < 401; index += 1) batch.create(days.doc(), { expiresAt: NOW });
    await batch.commit();
    await backend.runJob('deleteExpiredDocuments', { now: NOW });
    assert.equal((await days.get()).size, 0);
  });
});
