import { listScheduledFixtures, toFixtureMatch } from '../../domain/bracket.js';
import { Refusal } from '../../domain/refusal.js';
import { CURRENT_STATUSES, isTournamentCurrent } from '../../domain/tournaments.js';
import { getArenaCollection, toDocument } from '../core/documents.js';
import { deleteMatch, saveMatch } from '../matches/matchDocuments.js';

export const getTournamentCollection = (context) => getArenaCollection(context, 'tournaments');

export const getCurrentTournamentsQuery = (context) =>
  getTournamentCollection(context).where('status', 'in', CURRENT_STATUSES);

/** Takes no lock, which would deadlock simultaneous entries. `saveTournament` detects a concurrent change. */
export async function requireTournament(context, tournamentId) {
  const snapshot = await getTournamentCollection(context).doc(tournamentId).get();
  if (!snapshot.exists) throw new Refusal('not-found');
  return { ...toDocument(snapshot), updateTime: snapshot.updateTime };
}

export function requireOpenStatus({ status }) {
  if (status === 'cancelled') throw new Refusal('tournament-cancelled');
  if (status !== 'open') throw new Refusal('tournament-drawn');
}

/** Returns the tournaments limited to `classId` that are neither finished nor cancelled. */
export const findTournamentsOfClass = (context, classId) =>
  context.transaction.runQuery(getCurrentTournamentsQuery(context).where('classId', '==', classId));

/** Writes `tournament` with the derived fields that queries use. */
export function saveTournament(context, { id, updateTime, ...tournament }) {
  const tournamentRef = getTournamentCollection(context).doc(id);
  const fields = {
    ...tournament,
    entrantIds: tournament.entries.map(({ userId }) => userId),
    endedAt: isTournamentCurrent(tournament) ? null : (tournament.endedAt ?? context.now),
  };
  // A new tournament, or one read under a lock, has no `updateTime`.
  if (updateTime) context.transaction.update(tournamentRef, fields, { lastUpdateTime: updateTime });
  else context.transaction.set(tournamentRef, fields);
}

/** Writes `tournament`, and creates or deletes the scheduled matches that differ from `storedTournament`. */
export function saveBracket(context, storedTournament, tournament) {
  const storedFixtures = listScheduledFixtures(storedTournament);
  const storedMatchIds = storedFixtures.map(({ matchId }) => matchId);
  const scheduledFixtures = listScheduledFixtures(tournament);
  const decidedFixtures = tournament.fixtures.filter(({ winnerId }) => winnerId);
  const retainedMatchIds = [...scheduledFixtures, ...decidedFixtures].map(({ matchId }) => matchId);

  for (const fixture of storedFixtures) {
    if (!retainedMatchIds.includes(fixture.matchId))
      deleteMatch(context, toFixtureMatch(tournament, fixture));
  }
  for (const fixture of scheduledFixtures) {
    if (!storedMatchIds.includes(fixture.matchId)) saveMatch(context, toFixtureMatch(tournament, fixture));
  }
  saveTournament(context, tournament);
}
