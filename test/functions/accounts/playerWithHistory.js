import { randomUUID } from 'node:crypto';
import { issueTicket } from '../../../functions/handlers/accounts/signInTickets.js';
import { listSlotStarts, withMatchCommands } from '../../support/ladderClub.js';
import { createTestClub } from '../../support/testClub.js';
import { drawTestTournament } from '../../support/testTournament.js';
import { requestCode } from './signInFixtures.js';

async function startNextSeason({ organizerId, readStandings, runCommand }) {
  const { season } = await readStandings();
  const nextSeason = { ...season, seasonId: randomUUID(), name: 'Season 2' };
  await runCommand(organizerId, 'standings.closeSeason', { seasonId: season.id });
  await runCommand(organizerId, 'standings.saveSeason', nextSeason);
  await runCommand(organizerId, 'standings.startSeason', nextSeason);
}

/**
 * Creates a player with a closed season, a dispute that quotes `phone`, a booking, a drawn tournament match against
 * `opponentId`, an unused sign-in code and an unredeemed ticket.
 */
export async function createPlayerWithHistory(backend, { displayName, email, phone }) {
  const playerNames = ['Ana Alves', 'Ben Braun', displayName];
  const club = withMatchCommands(await createTestClub(backend, { playerNames }));
  const [, opponentId, userId] = club.playerIds;

  await backend.auth.createUser({ uid: userId, email, emailVerified: true });
  await backend.db.doc(`users/${userId}`).update({ phone, sharePhone: true });
  await requestCode(backend, email);
  await issueTicket(backend.createContext(), { email });

  await club.runCommand(opponentId, 'confirmMatch', { matchId: await club.winChallenge(userId, opponentId) });
  await startNextSeason(club);
  const matchId = await club.winChallenge(opponentId, userId);
  await club.runCommand(userId, 'disputeMatch', { matchId, reason: `I won. Call me on ${phone}` });
  await club.runCommand(userId, 'createBooking', { courtId: club.courtIds[0], start: listSlotStarts(2)[0] });
  await drawTestTournament(club, { classId: club.classId });
  return { club, userId, opponentId };
}
