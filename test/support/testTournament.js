import { randomUUID } from 'node:crypto';
import { findFixture } from '../../functions/domain/bracket.js';
import { addDays, getLocalDate } from '../../functions/domain/time.js';
import { PLAYER_A_WINS } from './ladderClub.js';

/** Returns a valid input of `tournaments.create`, whose entries close about two days after `now`. */
export function createTournamentInput(overrides = {}, now = Date.now()) {
  const today = getLocalDate(now, 'utc');
  return {
    tournamentId: randomUUID(),
    name: 'Spring Open',
    classId: null,
    drawSize: 4,
    deadlineDate: addDays(today, 2),
    deadlineTime: '20:00',
    startDate: addDays(today, 10),
    endDate: addDays(today, 20),
    ...overrides,
  };
}

/** Creates an open tournament in the test club `club` at `now`, and enters `entrantIds`. */
export async function createTestTournament(club, { entrantIds = [], now = Date.now(), ...overrides } = {}) {
  const input = createTournamentInput(overrides, now);
  const { tournamentId } = input;
  const runCommand = (userId, commandName, data, contextOverrides) =>
    club.runCommand(userId, commandName, { tournamentId, ...data }, contextOverrides);
  const readTournament = () => club.readDocument('tournaments', tournamentId);
  const readFixture = async (round, slot) => findFixture((await readTournament()).fixtures, round, slot);

  await runCommand(club.organizerId, 'tournaments.create', input, { now });
  for (const userId of entrantIds) await runCommand(userId, 'tournaments.enter', {}, { now });

  return {
    tournamentId,
    input,
    runCommand,
    readTournament,
    readFixture,

    async listScheduledMatches() {
      const matches = await club.listDocuments('matches');
      return matches.filter((match) => match.tournamentId === tournamentId && match.status === 'scheduled');
    },

    /** Player A of the fixture posts a win. Returns the match id. */
    async postWin(round, slot) {
      const { matchId, playerAId } = await readFixture(round, slot);
      await club.runCommand(playerAId, 'postResult', { matchId, sets: PLAYER_A_WINS });
      return matchId;
    },
  };
}

/** Enters every player of `club` unless `options.entrantIds` is given, then generates the draw. */
export async function drawTestTournament(club, options) {
  const tournament = await createTestTournament(club, { entrantIds: club.playerIds, ...options });
  await tournament.runCommand(club.organizerId, 'tournaments.closeEntries');
  await tournament.runCommand(club.organizerId, 'generateDraw');
  return tournament;
}
