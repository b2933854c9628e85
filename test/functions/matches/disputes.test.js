import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { DAY_MS } from '../../../functions/domain/time.js';
import { advanceClock, createLadderClub, PLAYER_A_WINS, PLAYER_B_WINS } from '../../support/ladderClub.js';
import { assertRefused, createTestBackend } from '../../support/testBackend.js';

const backend = createTestBackend();
const reason = 'The second set was 3–6';

/** The ladder starts as A, B. B beats A, and `getPosterId(club)` posts it. */
async function createFixture(getPosterId = (club) => club.playerIds[1]) {
  const club = await createLadderClub(backend, 2);
  const [a, b] = club.playerIds;
  const challengeId = await club.createAcceptedChallenge(b, a);
  const { matchId } = await club.runCommand(getPosterId(club), 'postResult', {
    challengeId,
    sets: PLAYER_A_WINS,
  });
  const runMatchCommand = (userId, name, data) => club.runCommand(userId, name, { matchId, ...data });
  const readMatch = () => club.readDocument('matches', matchId);
  return { club, a, b, organizerId: club.organizerId, runMatchCommand, readMatch };
}

describe('a result that a player posted', () => {
  test('is confirmed early by the opponent', async () => {
    const { a, runMatchCommand, readMatch } = await createFixture();
    await runMatchCommand(a, 'confirmMatch');
    assert.equal((await readMatch()).status, 'confirmed');
  });

  test('cannot be confirmed or disputed by its poster', async () => {
    const { b, runMatchCommand } = await createFixture();
    await assertRefused(runMatchCommand(b, 'confirmMatch'), 'own-result');
    await assertRefused(runMatchCommand(b, 'disputeMatch', { reason }), 'own-result');
  });

  test('cannot be disputed by someone who did not play', async () => {
    const { organizerId, runMatchCommand } = await createFixture();
    await assertRefused(runMatchCommand(organizerId, 'disputeMatch', { reason }), 'not-match-player');
  });

  test('when disputed, is announced to the poster and the organizers', async () => {
    const { club, a, b, organizerId, runMatchCommand } = await createFixture();
    await runMatchCommand(a, 'disputeMatch', { reason });
    assert.deepEqual(await club.listRecipientIds('dispute-opened'), [b, organizerId].sort());
  });

  test('when disputed, cannot be confirmed by a player', async () => {
    const { a, b, runMatchCommand } = await createFixture();
    await runMatchCommand(a, 'disputeMatch', { reason });
    await assertRefused(runMatchCommand(b, 'confirmMatch'), 'match-disputed');
  });

  test('cannot be disputed a second time', async () => {
    const { a, organizerId, runMatchCommand } = await createFixture();
    await runMatchCommand(a, 'disputeMatch', { reason });
    await runMatchCommand(organizerId, 'confirmMatch');
    await assertRefused(runMatchCommand(a, 'disputeMatch', { reason }), 'match-confirmed');
  });
});

describe('a result that an organizer posted', () => {
  const getOrganizerId = (club) => club.organizerId;

  test('is confirmed early only by both players', async () => {
    const { a, b, runMatchCommand, readMatch } = await createFixture(getOrganizerId);
    await runMatchCommand(a, 'confirmMatch');
    await runMatchCommand(a, 'confirmMatch');
    assert.equal((await readMatch()).status, 'posted');
    await runMatchCommand(b, 'confirmMatch');
    assert.equal((await readMatch()).status, 'confirmed');
  });

  test('can be disputed by whichever player has not confirmed it', async () => {
    const { a, b, runMatchCommand, readMatch } = await createFixture(getOrganizerId);
    await runMatchCommand(a, 'confirmMatch');
    await assertRefused(runMatchCommand(a, 'disputeMatch', { reason }), 'already-reviewed');
    await runMatchCommand(b, 'disputeMatch', { reason });
    assert.equal((await readMatch()).status, 'disputed');
  });
});

test('a resent dispute stores its edited reason', async () => {
  const club = await createLadderClub(backend, 2);
  const [a, b] = club.playerIds;
  const matchId = await club.winChallenge(b, a);
  await club.runCommand(a, 'disputeMatch', { matchId, reason: 'I won' });
  await club.runCommand(a, 'disputeMatch', { matchId, reason: 'I won 6–4 6–3' });
  assert.equal((await club.readDocument('matches', matchId)).dispute.reason, 'I won 6–4 6–3');
});

describe('an organizer’s ruling', () => {
  async function readRecord(club, userId, opponentId) {
    const { wins, losses } = await club.readDocument(`players/${userId}/opponentRecords`, opponentId);
    return [wins, losses];
  }

  for (const [command, expected] of [
    ['confirmMatch', { decision: 'confirmed', ladderIndex: 0, totals: [10, 1, 0], record: [1, 0] }],
    ['matches.correct', { decision: 'corrected', ladderIndex: 1, totals: [2, 0, 1], record: [0, 1] }],
    ['matches.void', { decision: 'voided', ladderIndex: 1, totals: [0, 0, 0], record: [0, 0] }],
  ]) {
    test(`${command} settles a dispute as ${expected.decision}`, async () => {
      const { club, a, b, organizerId, runMatchCommand, readMatch } = await createFixture();
      await runMatchCommand(a, 'disputeMatch', { reason });
      await runMatchCommand(organizerId, command, { sets: PLAYER_B_WINS });
      const actual = {
        decision: (await readMatch()).ruling.decision,
        ladderIndex: (await club.readLadderIds()).indexOf(b),
        totals: (await club.readTotals([b]))[0],
        record: await readRecord(club, b, a),
      };
      assert.deepEqual(actual, expected);
    });
  }

  test('names the organizer, and is announced to both players', async () => {
    const { club, a, b, organizerId, runMatchCommand, readMatch } = await createFixture();
    await runMatchCommand(organizerId, 'matches.void');
    assert.equal((await readMatch()).ruling.organizerId, organizerId);
    assert.deepEqual(await club.listRecipientIds('dispute-settled'), [a, b].sort());
  });

  test('corrects a confirmed match to a walkover, which removes the loss', async () => {
    const { club, a, b, organizerId, runMatchCommand } = await createFixture();
    await runMatchCommand(a, 'confirmMatch');
    await runMatchCommand(organizerId, 'matches.correct', { walkover: true, winnerId: b });
    assert.deepEqual(await club.readTotals([a]), [[0, 0, 0]]);
    assert.deepEqual(await readRecord(club, a, b), [0, 0]);
  });

  test('restores a void match by correcting it', async () => {
    const { club, a, b, organizerId, runMatchCommand } = await createFixture();
    await runMatchCommand(organizerId, 'matches.void');
    await runMatchCommand(organizerId, 'matches.correct', { sets: PLAYER_A_WINS });
    assert.deepEqual(await club.readLadderIds(), [b, a]);
  });

  test('on their own match is refused while another organizer is uninvolved', async () => {
    const { club, a, b, organizerId, runMatchCommand } = await createFixture();
    await club.runCommand(organizerId, 'arenas.makeOrganizer', { userId: b });
    await runMatchCommand(a, 'disputeMatch', { reason });
    for (const command of ['confirmMatch', 'matches.correct', 'matches.void']) {
      await assertRefused(runMatchCommand(b, command, { sets: PLAYER_A_WINS }), 'own-match');
    }
  });

  test('on their own match is allowed when no organizer is uninvolved', async () => {
    const club = await createLadderClub(backend, 1);
    const { organizerId, classId, playerIds } = club;
    await club.runCommand(organizerId, 'standings.movePlayer', { userId: organizerId, classId });
    const matchId = await club.winChallenge(organizerId, playerIds[0]);
    await club.runCommand(organizerId, 'matches.void', { matchId });
    assert.equal((await club.readDocument('matches', matchId)).status, 'void');
  });

  test('is refused once the season is closed', async () => {
    const { club, organizerId, runMatchCommand, readMatch } = await createFixture();
    const { seasonId } = await readMatch();
    await club.runCommand(organizerId, 'standings.closeSeason', { seasonId }, advanceClock(3 * DAY_MS));
    await assertRefused(runMatchCommand(organizerId, 'matches.void'), 'season-closed');
  });
});

describe('the ladder', () => {
  async function disputeFirstOfTwoWins() {
    const club = await createLadderClub(backend, 3);
    const [a, b, c] = club.playerIds;
    const matchId = await club.winChallenge(c, b);
    await club.winChallenge(c, a);
    await club.runCommand(b, 'disputeMatch', { matchId, reason });
    return { club, a, b, c, matchId };
  }

  test('A,B,C: C beats B, C beats A, B disputes the first → C,B,A', async () => {
    const { club, a, b, c } = await disputeFirstOfTwoWins();
    assert.deepEqual(await club.readLadderIds(), [c, b, a]);
    assert.deepEqual(await club.readTotals([c, a, b]), [
      [10, 1, 0],
      [2, 0, 1],
      [0, 0, 0],
    ]);
  });

  test('A,B,C: the organizer confirms that disputed match → C,A,B', async () => {
    const { club, a, b, c, matchId } = await disputeFirstOfTwoWins();
    await club.runCommand(club.organizerId, 'confirmMatch', { matchId });
    assert.deepEqual(await club.readLadderIds(), [c, a, b]);
    assert.deepEqual(
      (await club.readTotals([c, a, b])).map(([points]) => points),
      [20, 2, 2],
    );
  });

  test('A,B,C,D: C challenges B, D challenges C; D wins, then C wins → A,C,D,B', async () => {
    const club = await createLadderClub(backend, 4);
    const [a, b, c, d] = club.playerIds;
    const challengeId = await club.createAcceptedChallenge(c, b);
    await club.winChallenge(d, c);
    await club.runCommand(c, 'postResult', { challengeId, sets: PLAYER_A_WINS });
    assert.deepEqual(await club.readLadderIds(), [a, c, d, b]);
  });

  test('A,B,C: B goes away, C beats A, B is back after 10 days → C,B,A', async () => {
    const club = await createLadderClub(backend, 3);
    const [a, b, c] = club.playerIds;
    await club.runCommand(b, 'standings.goAway', { userId: b });
    await club.winChallenge(c, a);
    await club.runCommand(b, 'standings.comeBack', { userId: b }, advanceClock(10 * DAY_MS));
    assert.deepEqual(await club.readLadderIds(), [c, b, a]);
  });

  test('A,B,C: B leaves while challenged by C → the challenge is cancelled, and C may challenge A', async () => {
    const club = await createLadderClub(backend, 3);
    const [a, b, c] = club.playerIds;
    const challengeId = await club.issueChallenge(c, b);
    await club.runCommand(b, 'arenas.leave');
    assert.deepEqual(await club.readLadderIds(), [a, c]);
    assert.equal((await club.readDocument('challenges', challengeId)).status, 'cancelled');
    assert.equal((await club.readDocument('challenges', await club.issueChallenge(c, a))).status, 'pending');
  });
});
