import { listScheduledFixtures } from '../../functions/domain/bracket.js';
import { DAY_MS, getLocalDate } from '../../functions/domain/time.js';
import { parseSets } from '../../test/support/scores.js';

const PLAYER_A_WINS = ['6-4 6-3', '7-6(7-5) 6-4', '6-2 4-6 7-5'];
const PLAYER_B_WINS = ['1-6 4-6', '6-3 3-6 6-7(4-7)', '5-7 2-6'];
const DAYS_PER_ROUND = 5;

// A match is won by the player who comes first in `entrantIds`. `startDay` is counted from today.
const TOURNAMENTS = [
  {
    details: { tournamentId: 'class-c-cup', name: 'Class C Cup', classId: 'class-c', drawSize: 8 },
    entrantIds: ['freya', 'beatriz', 'daniel', 'aisha', 'miguel', 'clara'],
    startDay: -35,
    playedRoundCount: 3,
  },
  {
    details: { tournamentId: 'riverside-open', name: 'Riverside Open', classId: null, drawSize: 16 },
    entrantIds: [
      'maya',
      'omar',
      'rafael',
      'alexandria',
      'sofia',
      'henrik',
      'priya',
      'amara',
      'bruno',
      'hugo',
      'emma',
    ],
    startDay: -9,
    playedRoundCount: 2,
  },
  {
    details: { tournamentId: 'class-b-trophy', name: 'Class B Trophy', classId: 'class-b', drawSize: 8 },
    entrantIds: ['priya', 'theo', 'alexandria', 'ines', 'lena'],
    startDay: 8,
    playedRoundCount: 0,
  },
];

async function seedTournament(backend, club, { details, entrantIds, startDay, playedRoundCount }) {
  const { arenaId, organizerId } = club;
  const { tournamentId, drawSize } = details;
  const getTimestamp = (day) => club.now + day * DAY_MS;
  const getDate = (day) => getLocalDate(getTimestamp(day), club.timezone);
  const runCommand = (day, userId, commandName, data) =>
    backend.runCommand(userId, commandName, { arenaId, tournamentId, ...data }, { now: getTimestamp(day) });

  await runCommand(startDay - 12, organizerId, 'tournaments.create', {
    ...details,
    deadlineDate: getDate(startDay - 2),
    deadlineTime: '20:00',
    startDate: getDate(startDay),
    endDate: getDate(startDay + DAYS_PER_ROUND * Math.log2(drawSize)),
  });
  for (const userId of entrantIds) await runCommand(startDay - 10, userId, 'tournaments.enter');
  if (playedRoundCount === 0) return;

  await runCommand(startDay, organizerId, 'generateDraw');
  for (let round = 1; round <= playedRoundCount; round += 1) {
    const tournament = (await backend.db.doc(`arenas/${arenaId}/tournaments/${tournamentId}`).get()).data();
    const fixtures = listScheduledFixtures(tournament).filter((fixture) => fixture.round === round);
    for (const { matchId, slot, playerAId, playerBId } of fixtures) {
      const scores =
        entrantIds.indexOf(playerAId) < entrantIds.indexOf(playerBId) ? PLAYER_A_WINS : PLAYER_B_WINS;
      const sets = parseSets(scores[(round + slot) % scores.length]);
      await runCommand(startDay + DAYS_PER_ROUND * (round - 1), playerAId, 'postResult', { matchId, sets });
    }
  }
}

/** Adds a finished tournament, a running one with a semi-final for Maya, and an open one that she can enter. */
export async function seedTournaments(backend, club) {
  for (const tournament of TOURNAMENTS) await seedTournament(backend, club, tournament);
  await backend.runJob('confirmMatches', { now: club.now });
}
