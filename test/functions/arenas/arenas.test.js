import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { geohashForLocation } from 'geofire-common';
import { createUser } from '../../../dev/demo/members.js';
import { MAX_MEMBER_COUNT } from '../../../functions/domain/limits.js';
import { findEntry } from '../../../functions/domain/standings.js';
import { createApplicant } from '../../support/applicants.js';
import { assertRefused, createTestBackend } from '../../support/testBackend.js';
import { createTestClub, TEST_ARENA } from '../../support/testClub.js';

const backend = createTestBackend();
const [club, otherClub] = await Promise.all([
  createTestClub(backend),
  createTestClub(backend, { playerCount: 0 }),
]);

const createNewcomer = () => createUser(backend, { displayName: 'Nina Newcomer' });

const createArena = (userId, arenaId = randomUUID()) =>
  backend.runCommand(userId, 'arenas.create', { ...TEST_ARENA, arenaId });

const approveMember = (userId, classId = club.classId) =>
  club.runCommand(club.organizerId, 'arenas.approveMember', { userId, classId });

const rejectMember = (userId) => club.runCommand(club.organizerId, 'arenas.rejectMember', { userId });

async function createClubWithMemberCount(memberCount) {
  const largeClub = await createTestClub(backend, { playerCount: 0 });
  await backend.db.doc(`arenas/${largeClub.arenaId}`).update({ memberCount });
  return largeClub;
}

test('a new arena has its courts, one class and an active season', async () => {
  const [{ courts }, { classes, season }] = await Promise.all([
    otherClub.readArena(),
    otherClub.readStandings(),
  ]);
  assert.deepEqual(
    courts.map(({ name, active }) => [name, active]),
    [
      ['Court 1', true],
      ['Court 2', true],
    ],
  );
  assert.equal(classes.length, 1);
  assert.equal(season.status, 'active');
});

for (const edit of [{ name: 'Lakeside Tennis' }, { courtCount: 3 }, { closeTime: '23:00' }]) {
  test(`creating the same arena again with ${JSON.stringify(edit)} is refused`, async () => {
    const resend = club.runCommand(club.organizerId, 'arenas.create', { ...TEST_ARENA, ...edit });
    await assertRefused(resend, 'arena-already-created');
  });
}

test('the founder becomes an active organizer in the first class', async () => {
  const userId = await createNewcomer();
  await createArena(userId);
  const { role, status, classId } = await club.readMembership(userId);
  assert.deepEqual([role, status], ['organizer', 'active']);
  assert.ok(classId);
});

test('creating an arena cannot take over an existing id', async () => {
  await assertRefused(createArena(await createNewcomer(), club.arenaId), 'arena-exists');
});

test('a member can neither create nor request another arena', async () => {
  await assertRefused(createArena(club.playerIds[0]), 'already-member');
  await assertRefused(otherClub.runCommand(club.playerIds[0], 'arenas.requestToJoin'), 'already-member');
});

test('an applicant can neither create nor request another arena', async () => {
  const userId = await createApplicant(backend, club);
  await assertRefused(createArena(userId), 'request-pending');
  await assertRefused(otherClub.runCommand(userId, 'arenas.requestToJoin'), 'request-pending');
});

test('an edit changes only the details, and moves the geohash with the pin', async () => {
  const arena = await otherClub.readArena();
  const details = {
    name: 'Lakeside',
    address: 'Seeweg 2',
    city: 'Potsdam',
    lat: 52.4,
    lng: 13.07,
    surface: 'hard',
  };
  const otherFields = { memberCount: 99, hidden: true, timezone: 'Asia/Tokyo' };
  await otherClub.runCommand(otherClub.organizerId, 'arenas.update', { ...details, ...otherFields });
  assert.deepEqual(await otherClub.readArena(), {
    ...arena,
    ...details,
    geohash: geohashForLocation([52.4, 13.07]),
  });
});

test('a request is pending as a player, whatever role the caller sends', async () => {
  const userId = await createNewcomer();
  await club.runCommand(userId, 'arenas.requestToJoin', { role: 'organizer', status: 'active' });
  const { role, status } = await club.readMembership(userId);
  assert.deepEqual([role, status], ['player', 'pending']);
});

test('a withdrawn request cannot be approved', async () => {
  const userId = await createApplicant(backend, club);
  await club.runCommand(userId, 'arenas.withdrawRequest');
  await assertRefused(approveMember(userId), 'request-closed');
});

test('withdrawing allows a request to another arena', async () => {
  const userId = await createApplicant(backend, club);
  await club.runCommand(userId, 'arenas.withdrawRequest');
  await otherClub.runCommand(userId, 'arenas.requestToJoin');
  const { arenaId, status } = await club.readMembership(userId);
  assert.deepEqual([arenaId, status], [otherClub.arenaId, 'pending']);
});

test('an approved member enters at the bottom of the class and is counted', async () => {
  const newClub = await createTestClub(backend);
  const userId = await createApplicant(backend, newClub);
  await newClub.runCommand(newClub.organizerId, 'arenas.approveMember', { userId, classId: newClub.classId });
  assert.equal(findEntry(await newClub.readStandings(), userId).classPos, 3);
  assert.equal((await newClub.readArena()).memberCount, 4);
});

test('a member approved without a class is in the overall ranking only', async () => {
  const userId = await createApplicant(backend, club);
  await approveMember(userId, null);
  const standings = await club.readStandings();
  const { overallPos, classPos } = findEntry(standings, userId);
  assert.deepEqual([overallPos, classPos], [standings.entries.length, null]);
});

test('approval into a missing class leaves the request pending', async () => {
  const userId = await createApplicant(backend, club);
  await assertRefused(approveMember(userId, 'missing'), 'class-not-found');
  assert.equal((await club.readMembership(userId)).status, 'pending');
});

test('an approved request cannot be answered differently or withdrawn', async () => {
  const [userId] = club.playerIds;
  await assertRefused(approveMember(userId, null), 'request-approved');
  await assertRefused(rejectMember(userId), 'request-approved');
  await assertRefused(club.runCommand(userId, 'arenas.withdrawRequest'), 'request-approved');
});

test('a delayed repeat of a request does not undo its approval', async () => {
  await club.runCommand(club.playerIds[0], 'arenas.requestToJoin');
  assert.equal((await club.readMembership(club.playerIds[0])).status, 'active');
});

test('a rejection is recorded for the applicant', async () => {
  const userId = await createApplicant(backend, club);
  await rejectMember(userId);
  const { status, endReason } = await club.readMembership(userId);
  assert.deepEqual([status, endReason], ['removed', 'rejected']);
});

test('an organizer cannot answer a request to another arena', async () => {
  const userId = await createApplicant(backend, otherClub);
  await assertRefused(approveMember(userId), 'request-closed');
  await assertRefused(rejectMember(userId), 'request-closed');
});

test('a full arena refuses a request', async () => {
  const fullClub = await createClubWithMemberCount(MAX_MEMBER_COUNT);
  await assertRefused(createApplicant(backend, fullClub), 'arena-full');
});

test('approval stops at the member limit', async () => {
  const largeClub = await createClubWithMemberCount(MAX_MEMBER_COUNT - 1);
  const userIds = [await createApplicant(backend, largeClub), await createApplicant(backend, largeClub)];
  const sendApproval = (userId) =>
    largeClub.runCommand(largeClub.organizerId, 'arenas.approveMember', { userId, classId: null });
  await sendApproval(userIds[0]);
  await assertRefused(sendApproval(userIds[1]), 'arena-full');
});
