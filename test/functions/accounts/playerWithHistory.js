import { randomUUID } from 'node:crypto';
import { slotsForDay } from '../../../functions/domain/slots.js';
import { addDays, getLocalDate } from '../../../functions/domain/time.js';
import { issueTicket } from '../../../functions/handlers/accounts/signInTickets.js';
import { parseSets } from '../../support/scores.js';
import { createTestClub } from '../../support/testClub.js';
import { requestCode } from './signInFixtures.js';

async function playChallenge(club, challengerId, challengedId) {
  const challengeId = randomUUID();
  await club.runCommand(challengerId, 'challenges.issue', { challengeId, challengedId });
  await club.runCommand(challengedId, 'challenges.accept', { challengeId });
  return club.runCommand(challengedId, 'postResult', { challengeId, sets: parseSets('4-6 3-6') });
}

async function startNextSeason(club, today) {
  const { organizerId } = club;
  const { season } = await club.readStandings();
  const nextSeason = {
    seasonId: randomUUID(),
    name: 'Season 2',
    startDate: today,
    endDate: addDays(today, 60),
  };
  await club.runCommand(organizerId, 'standings.closeSeason', { seasonId: season.id });
  await club.runCommand(organizerId, 'standings.saveSeason', nextSeason);
  await club.runCommand(organizerId, 'standings.startSeason', nextSeason);
}

async function drawTournament(club, date) {
  const tournamentId = randomUUID();
  await club.runCommand(club.organizerId, 'tournaments.create', {
    tournamentId,
    name: 'Club Open',
    classId: club.classId,
    drawSize: 4,
    deadlineDate: date,
    deadlineTime: '12:00',
    startDate: date,
    endDate: date,
  });
  for (const playerId of club.playerIds)
    await club.runCommand(playerId, 'tournaments.enter', { tournamentId });
  await club.runCommand(club.organizerId, 'tournaments.closeEntries', { tournamentId });
  await club.runCommand(club.organizerId, 'generateDraw', { tournamentId });
}

/**
 * Creates a player with a closed season, a disputed match, a booking, a drawn tournament match against
 * `opponentId`, an unused sign-in code and an unredeemed ticket.
 */
export async function createPlayerWithHistory(backend, { displayName, email, phone }) {
  const club = await createTestClub(backend, { playerNames: ['Ana Alves', 'Ben Braun', displayName] });
  const [, opponentId, userId] = club.playerIds;
  const arena = (await backend.db.doc(`arenas/${club.arenaId}`).get()).data();
  const today = getLocalDate(Date.now(), arena.timezone);
  const futureDate = addDays(today, 2);

  await backend.auth.createUser({ uid: userId, email, emailVerified: true });
  await backend.db.doc(`users/${userId}`).update({ phone, sharePhone: true });
  await requestCode(backend, email);
  await issueTicket(backend.createContext(), { email });

  await club.runCommand(userId, 'confirmMatch', await playChallenge(club, userId, opponentId));
  await startNextSeason(club, today);
  const { matchId } = await playChallenge(club, userId, opponentId);
  await club.runCommand(userId, 'disputeMatch', { matchId, reason: 'I won the second set' });
  const [{ start }] = slotsForDay(arena, futureDate);
  await club.runCommand(userId, 'createBooking', { courtId: club.courtIds[0], start });
  await drawTournament(club, futureDate);
  return { club, userId, opponentId };
}
