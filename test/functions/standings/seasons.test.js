import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { MAX_MEMBER_COUNT } from '../../../functions/domain/limits.js';
import { describeRefusal } from '../../../functions/domain/refusals/index.js';
import { decodeStandings, encodeStandings } from '../../../functions/domain/standings.js';
import { createDraft } from '../../../functions/domain/standingsDraft/draft.js';
import { addPlayer } from '../../../functions/domain/standingsDraft/players.js';
import { PLAYER_A_WINS } from '../../support/ladderClub.js';
import { assertRefused, createTestBackend } from '../../support/testBackend.js';
import { createFixedClub, setClock } from './fixedClub.js';

const backend = createTestBackend();

const SUMMER = { seasonId: 'summer', name: 'Summer', startDate: '2027-06-01', endDate: '2027-08-31' };
const CLOSING_TIME = setClock('2027-03-20T10:00Z');

const closeSeason = (club, overrides = CLOSING_TIME) =>
  club.runAsOrganizer('standings.closeSeason', { seasonId: club.seasonId }, overrides);

describe('editing', () => {
  test('an upcoming season can be deleted, and the active one cannot', async () => {
    const club = await createFixedClub(backend, 0);
    await club.runAsOrganizer('standings.saveSeason', SUMMER);
    await club.runAsOrganizer('standings.deleteSeason', SUMMER);
    assert.equal(await club.readDocument('seasons', SUMMER.seasonId), null);
    await assertRefused(
      club.runAsOrganizer('standings.deleteSeason', { seasonId: club.seasonId }),
      'season-started',
    );
  });

  test('a second season cannot start while one is active', async () => {
    const club = await createFixedClub(backend, 0);
    await club.runAsOrganizer('standings.saveSeason', SUMMER);
    await assertRefused(club.runAsOrganizer('standings.startSeason', SUMMER), 'season-running');
  });

  test('a season cannot take the id of the current standings', async () => {
    const club = await createFixedClub(backend, 0);
    await assertRefused(
      club.runAsOrganizer('standings.saveSeason', { ...SUMMER, seasonId: 'current' }),
      'invalid-input',
    );
  });

  test('past the end date a challenge is refused, until the organizer moves that date', async () => {
    const club = await createFixedClub(backend, 2);
    const [a, b] = club.playerIds;
    const afterEndDate = setClock('2027-05-31T10:00Z');
    await assertRefused(club.issueChallenge(b, a, afterEndDate), 'season-ended');

    const season = {
      seasonId: club.seasonId,
      name: 'Spring',
      startDate: '2027-03-01',
      endDate: '2027-06-15',
    };
    await club.runAsOrganizer('standings.saveSeason', season, afterEndDate);
    const challengeId = await club.issueChallenge(b, a, afterEndDate);
    assert.equal((await club.readDocument('challenges', challengeId)).status, 'pending');
  });
});

describe('closing', () => {
  test('is refused while a result can be disputed, and says until when', async () => {
    const club = await createFixedClub(backend, 2);
    await club.winChallenge(club.playerIds[1], club.playerIds[0]);
    const reason = 'season-has-recent-results';
    const details = await assertRefused(closeSeason(club, setClock('2027-03-03T09:59Z')), reason);
    assert.match(
      describeRefusal({ reason, details }),
      /^1 result can still be disputed until Wed 3 Mar, 11:00/,
    );
  });

  test('is refused while a result is disputed', async () => {
    const club = await createFixedClub(backend, 2);
    const [a, b] = club.playerIds;
    const matchId = await club.winChallenge(b, a);
    await club.runCommand(a, 'disputeMatch', { matchId, reason: 'Wrong score' });
    await assertRefused(closeSeason(club), 'season-has-disputes');
  });

  test('the preview counts open challenges and closes nothing', async () => {
    const club = await createFixedClub(backend, 2);
    await club.issueChallenge(club.playerIds[1], club.playerIds[0]);
    const preview = await club.runAsOrganizer('standings.previewSeasonClose', { seasonId: club.seasonId });
    assert.deepEqual(preview, { openChallengeCount: 1 });
    assert.equal((await club.readStandings()).season.status, 'active');
  });

  test('of a post and a close sent at once, exactly one succeeds', async () => {
    const club = await createFixedClub(backend, 2);
    const [a, b] = club.playerIds;
    const challengeId = await club.createAcceptedChallenge(b, a, CLOSING_TIME);
    const outcomes = await Promise.allSettled([
      club.runCommand(b, 'postResult', { challengeId, sets: PLAYER_A_WINS }, CLOSING_TIME),
      closeSeason(club),
    ]);
    assert.deepEqual(outcomes.map(({ reason }) => reason?.name ?? 'success').sort(), ['Refusal', 'success']);
  });

  test('writes a summary for every member of a full arena', async () => {
    const club = await createFixedClub(backend, 0);
    const arenaRef = backend.db.collection('arenas').doc(club.arenaId);
    const draft = createDraft(await club.readStandings());
    for (let index = 1; index < MAX_MEMBER_COUNT; index++) {
      addPlayer(draft, { userId: `member-${index}`, displayName: `Member ${index}`, classId: null });
    }
    await arenaRef.collection('standings').doc('current').set(encodeStandings(draft.standings));

    await closeSeason(club);
    assert.equal((await club.listDocuments('seasonSummaries')).length, MAX_MEMBER_COUNT);
  });
});

describe('a closed season', () => {
  let club;
  let challengeId;
  let friendlyId;

  before(async () => {
    club = await createFixedClub(backend, 3);
    const [a, b, c] = club.playerIds;
    await club.winChallenge(c, b);
    challengeId = await club.issueChallenge(c, a, CLOSING_TIME);
    friendlyId = await club.proposeFriendly(a, b, CLOSING_TIME);
    await closeSeason(club);
  });

  test('has a summary of each member’s final figures', async () => {
    const userId = club.playerIds[2];
    assert.deepEqual(await club.readDocument(`players/${userId}/seasonSummaries`, club.seasonId), {
      id: club.seasonId,
      seasonId: club.seasonId,
      seasonName: 'Season 1',
      closedAt: CLOSING_TIME.now,
      userId,
      classId: club.classId,
      className: 'Class A',
      finalOverallPos: 1,
      finalClassPos: 2,
      points: 10,
      wins: 1,
      losses: 0,
    });
  });

  test('has no open challenge or friendly left', async () => {
    assert.equal((await club.readDocument('challenges', challengeId)).status, 'cancelled');
    assert.equal((await club.readDocument('matches', friendlyId)).status, 'cancelled');
  });

  test('is archived without names', async () => {
    const archive = decodeStandings(await club.readDocument('standings', club.seasonId));
    const { entries } = await club.readStandings();
    assert.deepEqual(
      archive.entries,
      entries.map((entry) => ({ ...entry, displayName: null })),
    );
  });

  test('accepts no challenge', async () => {
    await assertRefused(
      club.issueChallenge(club.playerIds[2], club.playerIds[0], CLOSING_TIME),
      'no-active-season',
    );
  });

  test('does not stop booking', async () => {
    const data = { courtId: club.courtIds[0], start: Date.parse('2027-03-21T17:00Z') };
    await club.runCommand(club.playerIds[0], 'createBooking', data, CLOSING_TIME);
    assert.equal((await club.listDocuments('bookings')).length, 1);
  });

  test('cannot be edited or started again', async () => {
    const data = { ...SUMMER, seasonId: club.seasonId };
    await assertRefused(club.runAsOrganizer('standings.saveSeason', data), 'season-closed');
    await assertRefused(club.runAsOrganizer('standings.startSeason', data), 'season-closed');
  });
});

describe('the next season', () => {
  const SUMMER_TIME = setClock('2027-06-01T10:00Z');
  let club;

  before(async () => {
    club = await createFixedClub(backend, 3);
    await club.winChallenge(club.playerIds[2], club.playerIds[1]);
    await closeSeason(club);
    await club.runAsOrganizer('standings.saveSeason', SUMMER);
    await club.runAsOrganizer('standings.startSeason', SUMMER, SUMMER_TIME);
  });

  test('returns to the carried-over ladder and zero points when its only result is disputed', async () => {
    const [a, b, c] = club.playerIds;
    const matchId = await club.winChallenge(c, a, SUMMER_TIME);
    await club.runCommand(a, 'disputeMatch', { matchId, reason: 'Not played' }, SUMMER_TIME);
    assert.deepEqual(await club.readLadderIds(), [a, c, b]);
    assert.deepEqual(await club.readTotals([c]), [[0, 0, 0]]);
  });

  test('stays active when the previous close is sent again', async () => {
    await closeSeason(club, SUMMER_TIME);
    const { id, status } = (await club.readStandings()).season;
    assert.deepEqual({ id, status }, { id: SUMMER.seasonId, status: 'active' });
  });
});
