import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { addDays, DAY_MS } from '../../../functions/domain/time.js';
import { MAX_CURRENT_TOURNAMENT_COUNT } from '../../../functions/domain/tournaments.js';
import { assertRefused, createTestBackend } from '../../support/testBackend.js';
import { createTestClub } from '../../support/testClub.js';
import { createTestTournament, drawTestTournament } from '../../support/testTournament.js';

// No test here posts a result, so they share one club.
const backend = createTestBackend();
const club = await createTestClub(backend, { playerCount: 6 });
const { organizerId, playerIds, classId } = club;

const updateTournament = (tournament, changes) =>
  tournament.runCommand(organizerId, 'tournaments.update', { ...tournament.input, ...changes });

describe('details', () => {
  test('an entry deadline in the past is refused', async () => {
    await assertRefused(createTestTournament(club, { deadlineDate: '2020-01-01' }), 'entry-deadline-passed');
  });

  test('an unknown class is refused', async () => {
    await assertRefused(createTestTournament(club, { classId: 'missing' }), 'class-not-found');
  });

  test('the number of current tournaments is limited', async () => {
    const fullClub = await createTestClub(backend, { playerCount: 1 });
    const batch = backend.db.batch();
    for (let index = 0; index < MAX_CURRENT_TOURNAMENT_COUNT; index += 1) {
      batch.set(backend.db.doc(`arenas/${fullClub.arenaId}/tournaments/${index}`), { status: 'open' });
    }
    await batch.commit();
    await assertRefused(createTestTournament(fullClub), 'tournament-limit');
  });

  test('a resent creation applies its edits and keeps the entries', async () => {
    const tournament = await createTestTournament(club, { entrantIds: [playerIds[0]] });
    await tournament.runCommand(organizerId, 'tournaments.create', { ...tournament.input, drawSize: 8 });
    const { drawSize, entrantIds } = await tournament.readTournament();
    assert.deepEqual({ drawSize, entrantIds }, { drawSize: 8, entrantIds: [playerIds[0]] });
  });

  test('an edit keeps the entries', async () => {
    const tournament = await createTestTournament(club, { entrantIds: [playerIds[0]] });
    await updateTournament(tournament, { name: 'Summer Open' });
    const { name, entrantIds } = await tournament.readTournament();
    assert.deepEqual({ name, entrantIds }, { name: 'Summer Open', entrantIds: [playerIds[0]] });
  });

  test('an edit cannot make the draw smaller than the entries', async () => {
    const tournament = await createTestTournament(club, { drawSize: 8, entrantIds: playerIds });
    await assertRefused(updateTournament(tournament, { drawSize: 4 }), 'too-many-entries');
  });

  test('an edit cannot set a class that excludes an entrant', async () => {
    const tournament = await createTestTournament(club, { entrantIds: [organizerId] });
    await assertRefused(updateTournament(tournament, { classId }), 'entrants-outside-class');
  });

  test('an edit after the draw is refused', async () => {
    const tournament = await drawTestTournament(club, { drawSize: 8 });
    await assertRefused(updateTournament(tournament, { name: 'Summer Open' }), 'tournament-drawn');
  });
});

describe('entries', () => {
  test('of six players who enter a draw of 4 at once, four get a place', async () => {
    const tournament = await createTestTournament(club);
    const outcomes = await Promise.allSettled(
      playerIds.map((userId) => tournament.runCommand(userId, 'tournaments.enter')),
    );
    const refusals = outcomes.filter(({ status }) => status === 'rejected').map((outcome) => outcome.reason);
    assert.deepEqual(
      refusals.map(({ reason }) => reason),
      ['draw-full', 'draw-full'],
    );
    assert.equal((await tournament.readTournament()).entries.length, 4);
  });

  test('a class event refuses a member outside the class', async () => {
    const tournament = await createTestTournament(club, { classId });
    await assertRefused(tournament.runCommand(organizerId, 'tournaments.enter'), 'entry-wrong-class');
  });

  test('entries close at the deadline by the server’s clock', async () => {
    const tournament = await createTestTournament(club);
    const now = (await tournament.readTournament()).entryDeadline + 1;
    await assertRefused(
      tournament.runCommand(playerIds[0], 'tournaments.enter', {}, { now }),
      'entries-closed',
    );
  });

  test('the organizer can close entries early', async () => {
    const tournament = await createTestTournament(club);
    await tournament.runCommand(organizerId, 'tournaments.closeEntries');
    await assertRefused(tournament.runCommand(playerIds[0], 'tournaments.enter'), 'entries-closed');
  });

  test('a new deadline reopens closed entries', async () => {
    const tournament = await createTestTournament(club);
    await tournament.runCommand(organizerId, 'tournaments.closeEntries');
    await updateTournament(tournament, { deadlineDate: addDays(tournament.input.deadlineDate, 1) });
    await tournament.runCommand(playerIds[0], 'tournaments.enter');
    assert.deepEqual((await tournament.readTournament()).entrantIds, [playerIds[0]]);
  });

  test('an entry can be withdrawn between the deadline and the draw', async () => {
    const tournament = await createTestTournament(club, {
      entrantIds: [playerIds[0]],
      now: Date.now() - 5 * DAY_MS,
    });
    await tournament.runCommand(playerIds[0], 'tournaments.withdraw');
    assert.deepEqual((await tournament.readTournament()).entries, []);
  });

  test('an entry cannot be withdrawn after the draw', async () => {
    const tournament = await drawTestTournament(club, { drawSize: 8 });
    await assertRefused(tournament.runCommand(playerIds[0], 'tournaments.withdraw'), 'tournament-drawn');
  });
});

describe('generateDraw', () => {
  async function createShortTournament() {
    const tournament = await createTestTournament(club, { drawSize: 8, entrantIds: playerIds.slice(0, 4) });
    await tournament.runCommand(organizerId, 'tournaments.closeEntries');
    return tournament;
  }

  test('seeds by position, not by the order of entry', async () => {
    const tournament = await drawTestTournament(club, {
      classId,
      drawSize: 8,
      entrantIds: playerIds.toReversed(),
    });
    const { entries } = await tournament.readTournament();
    assert.deepEqual(
      entries.map(({ userId, seed }) => [userId, seed]),
      playerIds.map((userId, index) => [userId, index + 1]),
    );
  });

  test('creates no match for a bye', async () => {
    const tournament = await drawTestTournament(club, { drawSize: 8 });
    const matches = await tournament.listScheduledMatches();
    assert.deepEqual(matches.map(({ slot }) => slot).sort(), [2, 4]);
  });

  test('is refused while entries are open', async () => {
    const tournament = await createTestTournament(club, { entrantIds: playerIds.slice(0, 3) });
    await assertRefused(tournament.runCommand(organizerId, 'generateDraw'), 'entries-open');
  });

  test('is refused with too few entries', async () => {
    const tournament = await createShortTournament();
    const details = await assertRefused(
      tournament.runCommand(organizerId, 'generateDraw'),
      'too-few-entries',
    );
    assert.deepEqual(details, { entryCount: 4, drawSize: 8 });
  });

  test('accepts a smaller size', async () => {
    const tournament = await createShortTournament();
    await tournament.runCommand(organizerId, 'generateDraw', { drawSize: 4 });
    const { status, drawSize } = await tournament.readTournament();
    assert.deepEqual({ status, drawSize }, { status: 'drawn', drawSize: 4 });
  });

  test('is refused after cancelling', async () => {
    const tournament = await createShortTournament();
    await tournament.runCommand(organizerId, 'tournaments.cancel');
    await assertRefused(
      tournament.runCommand(organizerId, 'generateDraw', { drawSize: 4 }),
      'tournament-cancelled',
    );
  });
});
