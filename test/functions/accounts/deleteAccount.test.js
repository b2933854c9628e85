import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findEntry } from '../../../functions/domain/standings.js';
import { HOUR_MS } from '../../../functions/domain/time.js';
import { createUser } from '../../../dev/demo/members.js';
import { dumpDatabase } from '../../support/databaseDump.js';
import { createLadderClub } from '../../support/ladderClub.js';
import { assertRefused, createTestBackend } from '../../support/testBackend.js';
import { createTestClub } from '../../support/testClub.js';
import { createPlayerWithHistory } from './playerWithHistory.js';
import { createEmail, signInWithCode } from './signInFixtures.js';

const backend = createTestBackend();

const readDocument = async (path) => (await backend.db.doc(path).get()).data();

const createNewcomer = (email = createEmail()) => createUser(backend, { displayName: 'Noah Fischer', email });

/** Returns each of `texts` that occurs anywhere in Firestore or Auth. */
async function findStoredTexts(scannedBackend, texts) {
  const storedData = JSON.stringify([
    await dumpDatabase(scannedBackend),
    await scannedBackend.auth.listUsers(),
  ]);
  return texts.filter((text) => storedData.includes(text));
}

test('deleting a player with a full history', async (testContext) => {
  const isolatedBackend = createTestBackend();
  const person = { displayName: 'Zuleika Quist', email: 'zq.tennis@example.com', phone: '+351912345678' };
  const personalData = ['Zuleika', 'Quist', 'zq.tennis', '351912345678'];
  const { club, userId, opponentId } = await createPlayerWithHistory(isolatedBackend, person);
  const storedTextsBefore = await findStoredTexts(isolatedBackend, personalData);
  const matchesBefore = await club.listDocuments('matches');
  const pointsBefore = findEntry(await club.readStandings(), opponentId).points;

  await isolatedBackend.runCommand(userId, 'deleteAccount');

  await testContext.test('leaves no name, e-mail or phone in Firestore or Auth', async () => {
    assert.deepEqual(storedTextsBefore, personalData);
    assert.deepEqual(await findStoredTexts(isolatedBackend, personalData), []);
  });

  await testContext.test('deletes their bookings and notifications', async () => {
    const notifications = await isolatedBackend.db.collection(`users/${userId}/notifications`).get();
    assert.deepEqual([await club.listDocuments('bookings'), notifications.size], [[], 0]);
  });

  await testContext.test('keeps their matches', async () => {
    const remainingIds = (await club.listDocuments('matches')).map(({ id }) => id);
    assert.ok(matchesBefore.every(({ id }) => remainingIds.includes(id)));
  });

  await testContext.test('adds only the tournament walkover to their opponent’s points', async () => {
    assert.equal(findEntry(await club.readStandings(), opponentId).points, pointsBefore + 10);
  });
});

test('erases an opponent’s dispute reason that names them', async () => {
  const club = await createLadderClub(backend, 2);
  const [opponentId, userId] = club.playerIds;
  const matchId = await club.winChallenge(userId, opponentId);
  await club.runCommand(opponentId, 'disputeMatch', { matchId, reason: 'Xiomara typed the wrong score' });
  await backend.runCommand(userId, 'deleteAccount');
  assert.deepEqual(await findStoredTexts(backend, ['Xiomara']), []);
});

test('needs neither a profile nor an arena', async () => {
  const userId = await signInWithCode(backend, createEmail());
  await backend.runCommand(userId, 'deleteAccount');
  await assert.rejects(backend.auth.getUser(userId), { code: 'auth/user-not-found' });
});

test('leaves a tombstone that outlasts the ID token, also when sent twice', async () => {
  const userId = await createNewcomer();
  await backend.runCommand(userId, 'deleteAccount');
  await backend.runCommand(userId, 'deleteAccount');
  assert.ok((await readDocument(`deletedUsers/${userId}`)).expiresAt > Date.now() + HOUR_MS);
});

test('the same address then signs in to a new account', async () => {
  const email = createEmail();
  const userId = await createNewcomer(email);
  await backend.runCommand(userId, 'deleteAccount');
  assert.notEqual(await signInWithCode(backend, email), userId);
});

describe('the last organizer', () => {
  test('keeps the account until they name a successor', async () => {
    const { organizerId } = await createTestClub(backend, { playerCount: 1 });
    await assertRefused(backend.runCommand(organizerId, 'deleteAccount'), 'successor-required');
    assert.ok(await readDocument(`users/${organizerId}`));
    assert.equal(await readDocument(`deletedUsers/${organizerId}`), undefined);
  });

  test('passes the role to the successor', async () => {
    const { organizerId, playerIds } = await createTestClub(backend, { playerCount: 1 });
    await backend.runCommand(organizerId, 'deleteAccount', { successorId: playerIds[0] });
    assert.equal((await readDocument(`memberships/${playerIds[0]}`)).role, 'organizer');
  });
});

describe('an interrupted deletion', () => {
  async function interruptDeletion(testContext, service, methodName) {
    const userId = await createNewcomer();
    const failingMethod = testContext.mock.method(service, methodName, () => {
      throw new Error('Service unavailable');
    });
    await assert.rejects(backend.runCommand(userId, 'deleteAccount'), /Service unavailable/);
    failingMethod.mock.restore();
    return userId;
  }

  async function assertDeleted(userId) {
    assert.equal(await readDocument(`users/${userId}`), undefined);
    await assert.rejects(backend.auth.getUser(userId), { code: 'auth/user-not-found' });
  }

  for (const [service, methodName] of [
    [backend.db, 'runTransaction'],
    [backend.db, 'collectionGroup'],
    [backend.auth, 'getUser'],
    [backend.auth, 'deleteUser'],
  ]) {
    test(`is completed by a retry after ${methodName} fails`, async (testContext) => {
      const userId = await interruptDeletion(testContext, service, methodName);
      await backend.runCommand(userId, 'deleteAccount');
      await assertDeleted(userId);
    });
  }

  test('is completed by the scheduled job without a retry', async (testContext) => {
    const userId = await interruptDeletion(testContext, backend.auth, 'deleteUser');
    await backend.runJob('deleteExpiredDocuments');
    await assertDeleted(userId);
  });
});
