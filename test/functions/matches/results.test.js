import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { DAY_MS, MINUTE_MS } from '../../../functions/domain/time.js';
import { advanceClock, createLadderClub, PLAYER_A_WINS, PLAYER_B_WINS } from '../../support/ladderClub.js';
import { parseSets } from '../../support/scores.js';
import { assertRefused, createTestBackend } from '../../support/testBackend.js';

const backend = createTestBackend();
const NO_TOTALS = [0, 0, 0];
const ONE_WIN = [10, 1, 0];
const ONE_LOSS = [2, 0, 1];

describe('the result of a challenge', () => {
  /** The ladder is A, B. B is the challenger, so B's games come first in a score. */
  async function createFixture(playerCount = 2) {
    const club = await createLadderClub(backend, playerCount);
    const [a, b] = club.playerIds;
    const challengeId = await club.createAcceptedChallenge(b, a);
    const postResult = (userId, outcome) =>
      club.runCommand(userId, 'postResult', { challengeId, ...outcome });
    return { club, a, b, challengeId, postResult };
  }

  test('records each player’s points and move on the match', async () => {
    const { club, a, b, postResult } = await createFixture();
    const { matchId } = await postResult(b, { sets: PLAYER_A_WINS });
    assert.deepEqual((await club.readDocument('matches', matchId)).effects, {
      [b]: { points: 10, fromClassPos: 2, toClassPos: 1 },
      [a]: { points: 2, fromClassPos: 1, toClassPos: 2 },
    });
  });

  test('marks the challenge as played', async () => {
    const { club, b, challengeId, postResult } = await createFixture();
    const { matchId } = await postResult(b, {
      sets: [
        { a: 6, b: 4 },
        { a: 6, b: 3 },
      ],
    });
    const challenge = await club.readDocument('challenges', challengeId);
    assert.deepEqual([challenge.status, challenge.matchId], ['played', matchId]);
  });

  test('changes only points when the challenger loses', async () => {
    const { club, a, b, postResult } = await createFixture();
    await postResult(a, { sets: PLAYER_B_WINS });
    assert.deepEqual(await club.readLadderIds(), [a, b]);
    assert.deepEqual(await club.readTotals([a, b]), [ONE_WIN, ONE_LOSS]);
  });

  test('counts once when both players post it at once and one retries', async () => {
    const { club, a, b, postResult } = await createFixture();
    await Promise.all([a, b].map((userId) => postResult(userId, { sets: PLAYER_A_WINS })));
    await postResult(b, { sets: PLAYER_A_WINS });
    assert.equal((await club.listDocuments('matches')).length, 1);
    assert.equal((await club.listRecipientIds('result-posted')).length, 1);
    assert.deepEqual(await club.readTotals([b, a]), [ONE_WIN, ONE_LOSS]);
    assert.deepEqual(await club.readLadderIds(), [b, a]);
  });

  test('is refused with the posted score, from the caller’s side, if it differs', async () => {
    const { a, b, challengeId, postResult } = await createFixture();
    await postResult(b, { sets: PLAYER_A_WINS });
    const details = await assertRefused(postResult(a, { sets: PLAYER_B_WINS }), 'result-exists');
    assert.deepEqual(details, { matchId: challengeId, score: '4–6 3–6' });
  });

  test('is refused from a third player', async () => {
    const { club, postResult } = await createFixture(3);
    await assertRefused(postResult(club.playerIds[2], { sets: PLAYER_A_WINS }), 'not-match-player');
  });

  test('is refused before the challenge is accepted', async () => {
    const club = await createLadderClub(backend, 2);
    const [a, b] = club.playerIds;
    const data = { challengeId: await club.issueChallenge(b, a), sets: PLAYER_A_WINS };
    await assertRefused(club.runCommand(b, 'postResult', data), 'challenge-pending');
  });

  test('is refused past the season’s end date', async () => {
    const { club, b, challengeId } = await createFixture();
    const data = { challengeId, sets: PLAYER_A_WINS };
    await assertRefused(club.runCommand(b, 'postResult', data, advanceClock(365 * DAY_MS)), 'season-ended');
  });

  test('is refused, naming the cause, if the outcome is invalid', async () => {
    const { club, a, b, postResult } = await createFixture();
    for (const [outcome, expectedMessage] of [
      [{ sets: parseSets('7-6 6-3') }, /^Set 1: 7–6 needs a tiebreak score/],
      [{ sets: parseSets('6-4 3-6 1-0(10-8)') }, /^Set 3: this arena plays a full third set/],
      [{ sets: PLAYER_A_WINS, winnerId: a }, /other player winning/],
      [{ sets: PLAYER_A_WINS, retired: true, winnerId: b }, /nobody retired/],
      [{ sets: parseSets('6-4'), retired: true }, /which of the two players/],
      [{ walkover: true, winnerId: club.organizerId }, /which of the two players/],
      [{ walkover: true, winnerId: b, sets: PLAYER_A_WINS }, /walkover has no score/],
    ]) {
      assert.match((await assertRefused(postResult(b, outcome), 'invalid-score')).message, expectedMessage);
    }
  });

  test('scores a retirement as a win and a loss, whoever was ahead', async () => {
    const { club, a, b, postResult } = await createFixture();
    await postResult(b, { sets: parseSets('2-6 1-4'), retired: true, winnerId: b });
    assert.deepEqual(await club.readTotals([b, a]), [ONE_WIN, ONE_LOSS]);
  });

  test('scores a walkover as 5 points, a win and a swap, with no loss', async () => {
    const { club, a, b, postResult } = await createFixture();
    await postResult(b, { walkover: true, winnerId: b });
    assert.deepEqual(await club.readTotals([b, a]), [[5, 1, 0], NO_TOTALS]);
    assert.deepEqual(await club.readLadderIds(), [b, a]);
  });

  test('leaves a walkover out of both head-to-head records', async () => {
    const { club, b, postResult } = await createFixture();
    await postResult(b, { walkover: true, winnerId: b });
    assert.deepEqual(await club.listDocuments('opponentRecords'), []);
  });

  test('may end in a match tiebreak once the organizer allows it', async () => {
    const { club, a, b, postResult } = await createFixture();
    await club.runCommand(club.organizerId, 'standings.setMatchTiebreak', { allowMatchTiebreak: true });
    await postResult(b, { sets: parseSets('6-4 3-6 1-0(10-8)') });
    assert.deepEqual(await club.readTotals([b, a]), [ONE_WIN, ONE_LOSS]);
  });
});

test('a result is refused with no active season', async () => {
  const club = await createLadderClub(backend, 2);
  const { season } = await club.readStandings();
  await club.runCommand(club.organizerId, 'standings.closeSeason', { seasonId: season.id });
  await assertRefused(club.proposeFriendly(...club.playerIds), 'no-active-season');
});

test('20 different results posted at once all land, with the right totals', async () => {
  const club = await createLadderClub(backend, 21);
  const challengerIds = club.playerIds.slice(1);
  const challengeIds = [];
  for (const [index, challengerId] of challengerIds.entries()) {
    challengeIds.push(await club.createAcceptedChallenge(challengerId, club.playerIds[index]));
  }

  await Promise.all(
    challengeIds.map((challengeId, index) =>
      club.runCommand(challengerIds[index], 'postResult', { challengeId, sets: PLAYER_A_WINS }),
    ),
  );
  assert.deepEqual(await club.readTotals(club.playerIds), [ONE_LOSS, ...Array(19).fill([12, 1, 1]), ONE_WIN]);
});

describe('a friendly', () => {
  async function createFixture() {
    const club = await createLadderClub(backend, 2);
    const [a, b] = club.playerIds;
    const matchId = await club.proposeFriendly(b, a);
    const agreeToFriendly = (userId) => club.runCommand(userId, 'matches.agreeToFriendly', { matchId });
    return { club, a, b, matchId, agreeToFriendly };
  }

  test('scores nothing until the opponent agrees', async () => {
    const { club, a, b } = await createFixture();
    assert.deepEqual(await club.readTotals([b, a]), [NO_TOTALS, NO_TOTALS]);
  });

  test('once agreed, scores like any match and leaves the ladder unchanged', async () => {
    const { club, a, b, agreeToFriendly } = await createFixture();
    await agreeToFriendly(a);
    assert.deepEqual(await club.readTotals([b, a]), [ONE_WIN, ONE_LOSS]);
    assert.deepEqual(await club.readLadderIds(), [a, b]);
  });

  test('cannot be agreed by its sender or an organizer', async () => {
    const { club, b, agreeToFriendly } = await createFixture();
    await assertRefused(agreeToFriendly(b), 'not-friendly-opponent');
    await assertRefused(agreeToFriendly(club.organizerId), 'not-friendly-opponent');
  });

  test('cannot be made a result by an organizer’s correction', async () => {
    const { club, matchId } = await createFixture();
    await assertRefused(
      club.runCommand(club.organizerId, 'matches.correct', { matchId, sets: PLAYER_A_WINS }),
      'no-result',
    );
  });

  test('cannot be agreed after it is withdrawn', async () => {
    const { club, a, b, matchId, agreeToFriendly } = await createFixture();
    await club.runCommand(b, 'matches.withdrawFriendly', { matchId });
    await assertRefused(agreeToFriendly(a), 'friendly-closed');
  });

  test('can be sent again after it is declined', async () => {
    const { club, a, b, matchId } = await createFixture();
    await club.runCommand(a, 'matches.declineFriendly', { matchId });
    assert.equal((await club.readDocument('matches', await club.proposeFriendly(b, a))).status, 'proposed');
  });

  test('sent by both players at once leaves one proposal', async () => {
    const club = await createLadderClub(backend, 2);
    const [a, b] = club.playerIds;
    const results = await Promise.allSettled([club.proposeFriendly(a, b), club.proposeFriendly(b, a)]);
    assert.deepEqual(results.map((result) => result.reason?.reason).sort(), ['friendly-pending', undefined]);
  });

  test('is allowed again for the same pair only after 7 days', async () => {
    const { club, a, b, agreeToFriendly } = await createFixture();
    await agreeToFriendly(a);
    await assertRefused(club.proposeFriendly(a, b, advanceClock(6 * DAY_MS)), 'friendly-too-soon');
    const matchId = await club.proposeFriendly(a, b, advanceClock(7 * DAY_MS + MINUTE_MS));
    assert.equal((await club.readDocument('matches', matchId)).status, 'proposed');
  });

  test('is never a walkover', async () => {
    const club = await createLadderClub(backend, 2);
    const [a, b] = club.playerIds;
    const data = { friendly: { id: randomUUID(), opponentId: a }, walkover: true, winnerId: b };
    await assertRefused(club.runCommand(b, 'postResult', data), 'invalid-score');
  });

  test('needs another member as the opponent', async () => {
    const club = await createLadderClub(backend, 1);
    const [a] = club.playerIds;
    await assertRefused(club.proposeFriendly(a, a), 'invalid-opponent');
    await assertRefused(club.proposeFriendly(a, 'non-member'), 'invalid-opponent');
  });
});
