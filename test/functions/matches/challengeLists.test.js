import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { listChallenges } from '../../../functions/domain/challenges.js';
import { createLadderClub, listSlotStarts } from '../../support/ladderClub.js';
import { createTestBackend } from '../../support/testBackend.js';

const backend = createTestBackend();

const listChallengeIds = async (club, userId) =>
  listChallenges(await club.readDocument('challengeLists', userId)).map(({ id }) => id);

describe('after more than 20 challenges', () => {
  let club, openChallengeId, linkedBooking;
  const latestIds = [];

  before(async () => {
    club = await createLadderClub(backend, 3);
    const [a, b, c] = club.playerIds;
    openChallengeId = await club.issueChallenge(c, b);
    const challengeId = await club.createAcceptedChallenge(b, a);
    const slot = { courtId: club.courtIds[0], start: listSlotStarts(2)[0] };
    linkedBooking = await club.runCommand(b, 'createBooking', { ...slot, challengeId });
    await club.runCommand(club.organizerId, 'challenges.cancel', { challengeId });
    while (latestIds.length < 20) {
      latestIds.unshift(await club.issueChallenge(b, a));
      await club.runCommand(b, 'challenges.withdraw', { challengeId: latestIds[0] });
    }
  });

  test('a player’s list holds the latest 20', async () => {
    assert.deepEqual(await listChallengeIds(club, club.playerIds[0]), latestIds);
  });

  test('an older challenge stays listed while it is open', async () => {
    assert.deepEqual(await listChallengeIds(club, club.playerIds[1]), [...latestIds, openChallengeId]);
  });

  test('cancelling the booking of an evicted challenge adds nothing to the list', async () => {
    await club.runCommand(linkedBooking.userId, 'booking.cancel', { bookingId: linkedBooking.id });
    assert.deepEqual(await listChallengeIds(club, club.playerIds[0]), latestIds);
  });
});

test('a whole ladder challenging at once lists every challenge for both of its players', async () => {
  const club = await createLadderClub(backend, 6);
  const { playerIds } = club;
  await Promise.all(playerIds.slice(1).map((userId, index) => club.issueChallenge(userId, playerIds[index])));
  const lists = await Promise.all(playerIds.map((userId) => listChallengeIds(club, userId)));
  assert.deepEqual(
    lists.map(({ length }) => length),
    [1, 2, 2, 2, 2, 1],
  );
});
