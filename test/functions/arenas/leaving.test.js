import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addMembers } from '../../../dev/demo/members.js';
import { findEntry } from '../../../functions/domain/standings.js';
import { createApplicant } from '../../support/applicants.js';
import { createLadderClub, listSlotStarts } from '../../support/ladderClub.js';
import { assertRefused, createTestBackend } from '../../support/testBackend.js';
import { createTestTournament, drawTestTournament } from '../../support/testTournament.js';

const backend = createTestBackend();

const leaveArena = (club, userId, successorId) => club.runCommand(userId, 'arenas.leave', { successorId });

const removeMember = (club, userId) => club.runCommand(club.organizerId, 'arenas.removeMember', { userId });

const makeOrganizer = (club, userId) => club.runCommand(club.organizerId, 'arenas.makeOrganizer', { userId });

test('A,B,C: B leaves while challenged by C, so the challenge is cancelled and C may challenge A', async () => {
  const club = await createLadderClub(backend, 3);
  const [playerA, playerB, playerC] = club.playerIds;
  const challengeId = await club.issueChallenge(playerC, playerB);
  await leaveArena(club, playerB);

  assert.deepEqual(await club.readLadderIds(), [playerA, playerC]);
  assert.equal((await club.readDocument('challenges', challengeId)).status, 'cancelled');
  const nextChallengeId = await club.issueChallenge(playerC, playerA);
  assert.equal((await club.readDocument('challenges', nextChallengeId)).status, 'pending');
});

test('a removed member is out of the standings and the member count', async () => {
  const club = await createLadderClub(backend, 1);
  const [userId] = club.playerIds;
  await removeMember(club, userId);

  assert.equal(findEntry(await club.readStandings(), userId), null);
  assert.equal((await club.readArena()).memberCount, 1);
  assert.equal((await club.readMembership(userId)).endReason, 'removed');
});

test('an opponent keeps the points won against a leaver', async () => {
  const club = await createLadderClub(backend, 2);
  const [loserId, winnerId] = club.playerIds;
  await club.winChallenge(winnerId, loserId);
  await leaveArena(club, loserId);
  assert.deepEqual(await club.readTotals([winnerId]), [[10, 1, 0]]);
});

test('leaving frees a future booking for another member', async () => {
  const club = await createLadderClub(backend, 1);
  const slot = { courtId: club.courtIds[0], start: listSlotStarts(2)[0] };
  await club.runCommand(club.playerIds[0], 'createBooking', slot);
  await leaveArena(club, club.playerIds[0]);
  await club.runCommand(club.organizerId, 'createBooking', slot);

  const activeBookings = (await club.listDocuments('bookings')).filter(({ status }) => status === 'active');
  assert.deepEqual(
    activeBookings.map(({ userId }) => userId),
    [club.organizerId],
  );
});

test('leaving cancels a proposed friendly', async () => {
  const club = await createLadderClub(backend, 2);
  const matchId = await club.proposeFriendly(...club.playerIds);
  await leaveArena(club, club.playerIds[0]);
  assert.equal((await club.readDocument('matches', matchId)).status, 'cancelled');
});

test('leaving cancels an undrawn entry', async () => {
  const club = await createLadderClub(backend, 2);
  const tournament = await createTestTournament(club, { entrantIds: club.playerIds });
  await leaveArena(club, club.playerIds[0]);
  assert.deepEqual((await tournament.readTournament()).entrantIds, [club.playerIds[1]]);
});

test('a removal turns a drawn match into a walkover', async () => {
  const club = await createLadderClub(backend, 3);
  await drawTestTournament(club);
  const [, secondSeedId, thirdSeedId] = club.playerIds;
  await removeMember(club, secondSeedId);
  assert.deepEqual(await club.readTotals([thirdSeedId]), [[10, 1, 0]]);
});

test('the winner of a leaver’s walkover is notified', async () => {
  const club = await createLadderClub(backend, 3);
  await drawTestTournament(club);
  const [, secondSeedId, thirdSeedId] = club.playerIds;
  await leaveArena(club, secondSeedId);
  assert.deepEqual(await club.listRecipientIds('walkover-awarded'), [thirdSeedId]);
});

test('a member who rejoins starts at the bottom with no points', async () => {
  const club = await createLadderClub(backend, 2);
  const [loserId, winnerId] = club.playerIds;
  await club.winChallenge(winnerId, loserId);
  await leaveArena(club, winnerId);
  await addMembers(backend, { ...club, userIds: [winnerId], now: Date.now() });

  assert.deepEqual(await club.readLadderIds(), [loserId, winnerId]);
  assert.deepEqual(await club.readTotals([winnerId]), [[0, 0, 0]]);
});

test('the last organizer cannot leave without an active member as successor', async () => {
  const club = await createLadderClub(backend, 1);
  const applicantId = await createApplicant(backend, club);
  await assertRefused(leaveArena(club, club.organizerId), 'successor-required');
  await assertRefused(leaveArena(club, club.organizerId, club.organizerId), 'successor-required');
  await assertRefused(leaveArena(club, club.organizerId, applicantId), 'member-missing');
  await assertRefused(removeMember(club, club.organizerId), 'self-removal');
});

test('the successor takes over the organizer role', async () => {
  const club = await createLadderClub(backend, 1);
  await leaveArena(club, club.organizerId, club.playerIds[0]);
  assert.equal((await club.readMembership(club.playerIds[0])).role, 'organizer');
  assert.equal((await club.readMembership(club.organizerId)).role, 'player');
});

test('a player who names a successor makes no one an organizer', async () => {
  const club = await createLadderClub(backend, 2);
  await leaveArena(club, club.playerIds[0], club.playerIds[1]);
  assert.equal((await club.readMembership(club.playerIds[1])).role, 'player');
});

test('of two organizers who leave at once, one stays', async () => {
  const club = await createLadderClub(backend, 2);
  await makeOrganizer(club, club.playerIds[0]);
  const outcomes = await Promise.allSettled([
    leaveArena(club, club.organizerId),
    leaveArena(club, club.playerIds[0]),
  ]);
  const refusals = outcomes.filter(({ status }) => status === 'rejected').map(({ reason }) => reason);
  assert.deepEqual(
    refusals.map(({ reason }) => reason),
    ['successor-required'],
  );
});

test('an organizer can neither promote nor remove a member of another arena', async () => {
  const [club, otherClub] = await Promise.all([createLadderClub(backend, 0), createLadderClub(backend, 1)]);
  await assertRefused(makeOrganizer(club, otherClub.playerIds[0]), 'member-missing');
  await assertRefused(removeMember(club, otherClub.playerIds[0]), 'member-missing');
});

test('the last member leaving hides the arena from new requests', async () => {
  const club = await createLadderClub(backend, 0);
  await leaveArena(club, club.organizerId);
  assert.equal((await club.readArena()).hidden, true);
  await assertRefused(createApplicant(backend, club), 'not-found');
});

test('hiding an arena closes its pending requests', async () => {
  const club = await createLadderClub(backend, 0);
  const applicantId = await createApplicant(backend, club);
  await leaveArena(club, club.organizerId);
  const { status, endReason } = await club.readMembership(applicantId);
  assert.deepEqual([status, endReason], ['removed', 'arena-closed']);
});
