import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';
import { findEntry } from '../../../functions/domain/standings.js';
import { DAY_MS } from '../../../functions/domain/time.js';
import { advanceClock, PLAYER_B_WINS } from '../../support/ladderClub.js';
import { assertRefused, createTestBackend } from '../../support/testBackend.js';
import { createTestClub } from '../../support/testClub.js';
import { createTestTournament, drawTestTournament } from '../../support/testTournament.js';

const backend = createTestBackend();

// The semi-finals are seed1–seed4 and seed2–seed3.
let club, tournament, seed1, seed2, seed3, seed4;

beforeEach(async () => {
  club = await createTestClub(backend, { playerCount: 4 });
  [seed1, seed2, seed3, seed4] = club.playerIds;
  tournament = await drawTestTournament(club);
});

const runAsOrganizer = (commandName, data) => tournament.runCommand(club.organizerId, commandName, data);

const disputeMatch = (userId, matchId) =>
  club.runCommand(userId, 'disputeMatch', { matchId, reason: 'Wrong score' });

async function readRecord(userId) {
  const { points, wins, losses } = findEntry(await club.readStandings(), userId);
  return { points, wins, losses };
}

async function readFinalistIds() {
  const { playerAId, playerBId } = await tournament.readFixture(2, 1);
  return [playerAId, playerBId];
}

const listScheduledPairs = async () =>
  (await tournament.listScheduledMatches()).map(({ playerIds }) => playerIds);

/** Returns the match id of the first semi-final. */
async function playSemiFinals() {
  await tournament.postWin(1, 2);
  return tournament.postWin(1, 1);
}

test('a round won by playing is worth 15 points', async () => {
  await tournament.postWin(1, 1);
  assert.deepEqual(await readRecord(seed1), { points: 15, wins: 1, losses: 0 });
});

test('a walkover is worth 10 points and advances the present player', async () => {
  const { matchId } = await tournament.readFixture(1, 1);
  await club.runCommand(seed4, 'postResult', { matchId, sets: [], walkover: true, winnerId: seed4 });
  assert.deepEqual(await readRecord(seed4), { points: 10, wins: 1, losses: 0 });
  assert.deepEqual(await readFinalistIds(), [seed4, null]);
});

test('a bye gives no points and no win', async () => {
  const shortTournament = await drawTestTournament(club, { entrantIds: [seed1, seed2, seed3] });
  assert.equal((await shortTournament.readFixture(2, 1)).playerAId, seed1);
  assert.deepEqual(await readRecord(seed1), { points: 0, wins: 0, losses: 0 });
});

test('two semi-finals posted at once schedule one final', async () => {
  await Promise.all([tournament.postWin(1, 1), tournament.postWin(1, 2)]);
  assert.deepEqual(await listScheduledPairs(), [[seed1, seed2]]);
});

describe('before the next match is played', () => {
  test('a dispute takes the winner out, and the next match cannot be posted', async () => {
    const matchId = await playSemiFinals();
    const final = await tournament.readFixture(2, 1);
    await disputeMatch(seed4, matchId);
    assert.deepEqual(await readFinalistIds(), [null, seed2]);
    await assertRefused(
      club.runCommand(seed2, 'postResult', { matchId: final.matchId, sets: PLAYER_B_WINS }),
      'not-found',
    );
  });

  test('confirming the disputed result puts the winner back', async () => {
    const matchId = await playSemiFinals();
    await disputeMatch(seed4, matchId);
    await runAsOrganizer('confirmMatch', { matchId });
    assert.deepEqual(await listScheduledPairs(), [[seed1, seed2]]);
  });

  test('a correction advances the new winner', async () => {
    await runAsOrganizer('matches.correct', { matchId: await playSemiFinals(), sets: PLAYER_B_WINS });
    assert.deepEqual(await listScheduledPairs(), [[seed4, seed2]]);
  });

  test('voiding reopens the fixture', async () => {
    await runAsOrganizer('matches.void', { matchId: await playSemiFinals() });
    assert.deepEqual(await listScheduledPairs(), [[seed1, seed4]]);
  });

  test('a voided match whose fixture was reopened cannot be corrected', async () => {
    const matchId = await tournament.postWin(1, 1);
    await runAsOrganizer('matches.void', { matchId });
    await assertRefused(
      runAsOrganizer('matches.correct', { matchId, sets: PLAYER_B_WINS }),
      'fixture-replaced',
    );
  });
});

describe('after the next match is played', () => {
  const playTournament = async () => ({
    semiFinalId: await playSemiFinals(),
    finalId: await tournament.postWin(2, 1),
  });

  async function assertOnlyPointsReversed() {
    assert.deepEqual(await readRecord(seed1), { points: 15, wins: 1, losses: 0 });
    assert.equal((await tournament.readTournament()).championId, seed1);
    assert.deepEqual(await listScheduledPairs(), []);
  }

  test('a dispute reverses the points and leaves the bracket', async () => {
    await disputeMatch(seed4, (await playTournament()).semiFinalId);
    await assertOnlyPointsReversed();
  });

  test('voiding reverses the points and leaves the bracket', async () => {
    await runAsOrganizer('matches.void', { matchId: (await playTournament()).semiFinalId });
    await assertOnlyPointsReversed();
  });

  test('changing the winner is refused', async () => {
    const { semiFinalId } = await playTournament();
    await assertRefused(
      runAsOrganizer('matches.correct', { matchId: semiFinalId, sets: PLAYER_B_WINS }),
      'later-match-played',
    );
  });

  test('the winner can be changed once the later match is voided', async () => {
    const { semiFinalId, finalId } = await playTournament();
    await runAsOrganizer('matches.void', { matchId: finalId });
    await runAsOrganizer('matches.correct', { matchId: semiFinalId, sets: PLAYER_B_WINS });
    assert.deepEqual(await listScheduledPairs(), [[seed4, seed2]]);
  });
});

describe('cancelling', () => {
  test('removes the matches to play and keeps the points', async () => {
    await tournament.postWin(1, 1);
    await runAsOrganizer('tournaments.cancel');
    assert.deepEqual(await listScheduledPairs(), []);
    assert.equal((await readRecord(seed1)).points, 15);
  });

  test('keeps a later void from reopening its fixture', async () => {
    const matchId = await tournament.postWin(1, 1);
    await runAsOrganizer('tournaments.cancel');
    await runAsOrganizer('matches.void', { matchId });
    assert.deepEqual(await listScheduledPairs(), []);
  });

  test('is refused after the final', async () => {
    await playSemiFinals();
    await tournament.postWin(2, 1);
    await assertRefused(runAsOrganizer('tournaments.cancel'), 'tournament-finished');
  });
});

describe('a player who leaves the arena', () => {
  test('loses their undrawn entries', async () => {
    const openTournament = await createTestTournament(club, { entrantIds: [seed1, seed2] });
    await club.runCommand(seed1, 'arenas.leave');
    assert.deepEqual((await openTournament.readTournament()).entrantIds, [seed2]);
  });

  test('gives their opponent a walkover in each tournament', async () => {
    await drawTestTournament(club);
    await club.runCommand(seed1, 'arenas.leave');
    assert.deepEqual(await readRecord(seed4), { points: 20, wins: 2, losses: 0 });
    assert.deepEqual(await readFinalistIds(), [seed4, null]);
  });

  test('gives their opponent a bye when the season accepts no results', async () => {
    await club.runCommand(seed1, 'arenas.leave', {}, advanceClock(400 * DAY_MS));
    assert.deepEqual(await readRecord(seed4), { points: 0, wins: 0, losses: 0 });
    assert.deepEqual(await readFinalistIds(), [seed4, null]);
    assert.deepEqual(await listScheduledPairs(), [[seed2, seed3]]);
  });

  test('becomes a bye for an opponent who is not yet known', async () => {
    await tournament.postWin(1, 1);
    await club.runCommand(seed1, 'arenas.leave');
    await tournament.postWin(1, 2);
    assert.equal((await tournament.readTournament()).championId, seed2);
    assert.deepEqual(await readRecord(seed2), { points: 15, wins: 1, losses: 0 });
  });
});
