import { listScheduledFixtures, toFixtureMatch } from '../../domain/bracket.js';
import { Refusal } from '../../domain/refusal.js';
import { CURRENT_STATUSES, isTournamentCurrent } from '../../domain/tournaments.js';
import { getArenaCollection, requireArenaDocument } from '../core/documents.js';
import { getMatchRef, saveMatch } from '../matches/matchDocuments.js';

export const getTournamentCollection = (context) => getArenaCollection(context, 'tournaments');

export const getCurrentTournamentsQuery = (context) =>
  getTournamentCollection(context).where('status', 'in', CURRENT_STATUSES);

export const requireTournament = (context, tournamentId) =>
  requireArenaDocument(context, 'tournaments', tournamentId);

export function requireOpenStatus({ status }) {
  if (status === 'cancelled') throw new Refusal('tournament-cancelled');
  if (status !== 'open') throw new Refusal('tournament-drawn');
}

/** Returns the tournaments limited to `classId` that are neither finished nor cancelled. */
export const findTournamentsOfClass = (context, classId) =>
  context.transaction.runQuery(getCurrentTournamentsQuery(context).where('classId', '==', classId));

/** Writes `tournament` with the derived fields that queries use. */
export function saveTournament(context, tournament) {
  const { id, ...fields } = tournament;
  context.transaction.set(getTournamentCollection(context).doc(id), {
    ...fields,
    entrantIds: tournament.entries.map(({ userId }) => userId),
    endedAt: isTournamentCurrent(tournament) ? null : (tournament.endedAt ?? context.now),
  });
}

/** Writes `tournament`, and creates or deletes the scheduled matches that differ from `storedTournament`. */
export function saveBracket(context, storedTournament, tournament) {
  const storedMatchIds = listScheduledFixtures(storedTournament).map(({ matchId }) => matchId);
  const scheduledFixtures = listScheduledFixtures(tournament);
  const decidedFixtures = tournament.fixtures.filter(({ winnerId }) => winnerId);
  const retainedMatchIds = [...scheduledFixtures, ...decidedFixtures].map(({ matchId }) => matchId);

  for (const matchId of storedMatchIds) {
    if (!retainedMatchIds.includes(matchId)) context.transaction.delete(getMatchRef(context, matchId));
  }
  for (const fixture of scheduledFixtures) {
    if (!storedMatchIds.includes(fixture.matchId)) saveMatch(context, toFixtureMatch(tournament, fixture));
  }
  saveTournament(context, tournament);
}
