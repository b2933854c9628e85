import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getChallengeStatus } from '../../../functions/domain/challenges.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../functions/domain/time.js';
import { advanceClock, createLadderClub, PLAYER_A_WINS } from '../../support/ladderClub.js';
import { assertRefused, createTestBackend } from '../../support/testBackend.js';

const PAST_48_HOURS = 48 * HOUR_MS + MINUTE_MS;
const PAST_72_HOURS = 72 * HOUR_MS + MINUTE_MS;
const PAST_14_DAYS = 14 * DAY_MS + MINUTE_MS;

// A job covers every arena of its project, so these tests run one at a time.
const backend = createTestBackend();

async function createFixture() {
  const club = await createLadderClub(backend, 2);
  const [a, b] = club.playerIds;
  const readStatus = async (collectionName, id) => (await club.readDocument(collectionName, id)).status;
  const readMissedCount = async () => (await club.readDocument('missedChallenges', a)).count;
  return { club, a, b, readStatus, readMissedCount };
}

describe('before any job has run', () => {
  test('a challenge pending for 72 h and a minute is expired, cannot be accepted, and allows a new one', async () => {
    const { club, a, b, readStatus } = await createFixture();
    const challengeId = await club.issueChallenge(b, a);
    const clock = advanceClock(PAST_72_HOURS);
    assert.equal(
      getChallengeStatus(await club.readDocument('challenges', challengeId), clock.now),
      'expired',
    );
    await assertRefused(club.runCommand(a, 'challenges.accept', { challengeId }, clock), 'challenge-expired');
    assert.equal(await readStatus('challenges', await club.issueChallenge(b, a, clock)), 'pending');
  });

  test('a challenge can be accepted at exactly 72 h', async () => {
    const { club, a, b, readStatus } = await createFixture();
    const now = Date.now();
    const challengeId = await club.issueChallenge(b, a, { now });
    await club.runCommand(a, 'challenges.accept', { challengeId }, { now: now + 72 * HOUR_MS });
    assert.equal(await readStatus('challenges', challengeId), 'accepted');
  });

  test('a result is refused 14 days after acceptance', async () => {
    const { club, a, b } = await createFixture();
    const data = { challengeId: await club.createAcceptedChallenge(b, a), sets: PLAYER_A_WINS };
    await assertRefused(
      club.runCommand(b, 'postResult', data, advanceClock(PAST_14_DAYS)),
      'challenge-unplayed',
    );
  });

  test('a dispute is refused 48 h after the post', async () => {
    const { club, a, b } = await createFixture();
    const data = { matchId: await club.winChallenge(b, a), reason: 'I won' };
    await assertRefused(
      club.runCommand(a, 'disputeMatch', data, advanceClock(PAST_48_HOURS)),
      'match-confirmed',
    );
  });

  test('agreeing to a friendly is refused 48 h after it was sent', async () => {
    const { club, a, b } = await createFixture();
    const data = { matchId: await club.proposeFriendly(b, a) };
    await assertRefused(
      club.runCommand(a, 'matches.agreeToFriendly', data, advanceClock(PAST_48_HOURS)),
      'friendly-expired',
    );
  });
});

describe('the scheduled jobs', () => {
  for (const [jobName, collectionName, setupMethod, deadlineMs, expectedStatuses] of [
    ['expireChallenges', 'challenges', 'issueChallenge', 72 * HOUR_MS, ['pending', 'expired']],
    ['expireChallenges', 'challenges', 'createAcceptedChallenge', 14 * DAY_MS, ['accepted', 'cancelled']],
    ['confirmMatches', 'matches', 'winChallenge', 48 * HOUR_MS, ['posted', 'confirmed']],
    ['confirmMatches', 'matches', 'proposeFriendly', 48 * HOUR_MS, ['proposed', 'expired']],
  ]) {
    test(`${jobName} changes ${expectedStatuses.join(' to ')} only after the deadline`, async () => {
      const { club, a, b, readStatus } = await createFixture();
      const startedAt = Date.now();
      const id = await club[setupMethod](b, a, { now: startedAt });
      const statuses = [];
      for (const now of [startedAt + deadlineMs, startedAt + deadlineMs + 1]) {
        await backend.runJob(jobName, { now });
        statuses.push(await readStatus(collectionName, id));
      }
      assert.deepEqual(statuses, expectedStatuses);
    });
  }

  test('confirmMatches leaves a disputed match disputed', async () => {
    const { club, a, b, readStatus } = await createFixture();
    const matchId = await club.winChallenge(b, a);
    await club.runCommand(a, 'disputeMatch', { matchId, reason: 'I won' });
    await backend.runJob('confirmMatches', advanceClock(10 * DAY_MS));
    assert.equal(await readStatus('matches', matchId), 'disputed');
  });

  test('confirmMatches, days late, clears a backlog of more than one page', async () => {
    const { club, a, b } = await createFixture();
    const { id, ...match } = await club.readDocument('matches', await club.winChallenge(b, a));
    const collection = backend.db.collection(`arenas/${club.arenaId}/matches`);
    const batch = backend.db.batch();
    for (let index = 0; index < 29; index += 1) batch.create(collection.doc(), match);
    await batch.commit();

    await backend.runJob('confirmMatches', advanceClock(10 * DAY_MS));
    assert.deepEqual(
      (await club.listDocuments('matches')).map(({ status }) => status),
      Array(30).fill('confirmed'),
    );
  });
});

describe('the count of missed challenges', () => {
  test('includes one declined and one ignored, once each when the job runs twice', async () => {
    const { club, a, b, readMissedCount } = await createFixture();
    await club.runCommand(a, 'challenges.decline', { challengeId: await club.issueChallenge(b, a) });
    await club.issueChallenge(b, a);
    await backend.runJob('expireChallenges', advanceClock(PAST_72_HOURS));
    await backend.runJob('expireChallenges', advanceClock(PAST_72_HOURS));
    assert.equal(await readMissedCount(), 2);
  });

  test('restarts when the player accepts a challenge', async () => {
    const { club, a, b, readMissedCount } = await createFixture();
    await club.runCommand(a, 'challenges.decline', { challengeId: await club.issueChallenge(b, a) });
    await club.createAcceptedChallenge(b, a);
    assert.equal(await readMissedCount(), 0);
  });

  test('restarts when the player leaves the arena', async () => {
    const { club, a, b, readMissedCount } = await createFixture();
    await club.runCommand(a, 'challenges.decline', { challengeId: await club.issueChallenge(b, a) });
    await club.runCommand(a, 'arenas.leave');
    assert.equal(await readMissedCount(), 0);
  });

  async function issueChallengeOnLastDay({ club, a, b }) {
    const issuedAt = Date.parse(`${(await club.readStandings()).season.endDate}T12:00Z`);
    return { issuedAt, challengeId: await club.issueChallenge(b, a, { now: issuedAt }) };
  }

  test('ignores an expiry after the season’s last day', async () => {
    const { club, a, b } = await createFixture();
    const { issuedAt } = await issueChallengeOnLastDay({ club, a, b });
    await backend.runJob('expireChallenges', { now: issuedAt + PAST_72_HOURS });
    assert.deepEqual(await club.listDocuments('missedChallenges'), []);
  });

  test('ignores a decline after the season’s last day', async () => {
    const { club, a, b } = await createFixture();
    const { issuedAt, challengeId } = await issueChallengeOnLastDay({ club, a, b });
    await club.runCommand(a, 'challenges.decline', { challengeId }, { now: issuedAt + DAY_MS });
    assert.deepEqual(await club.listDocuments('missedChallenges'), []);
  });

  test('ignores an expiry that a late job finds after a newer acceptance', async () => {
    const { club, a, b, readMissedCount } = await createFixture();
    await club.issueChallenge(b, a);
    await club.createAcceptedChallenge(b, a, advanceClock(4 * DAY_MS));
    await backend.runJob('expireChallenges', advanceClock(6 * DAY_MS));
    assert.equal(await readMissedCount(), 0);
  });
});
