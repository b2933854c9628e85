import {
  addLeaverToBracket,
  applyMatchToBracket,
  findScheduledFixture,
  toFixtureMatch,
} from '../../domain/bracket.js';
import { getOpponentId } from '../../domain/matches.js';
import { getSeasonRefusalReason } from '../../domain/seasons.js';
import { removeEntry } from '../../domain/tournaments.js';
import { recordForfeit } from '../matches/recordResult.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { getTournamentCollection, saveBracket } from './tournamentDocuments.js';

function forfeitScheduledFixture(context, draft, tournament, userId) {
  const fixture = findScheduledFixture(tournament, userId);
  const canPostResults = !getSeasonRefusalReason(draft.standings.season, context.arena.timezone, context.now);
  if (!fixture || !canPostResults) return tournament;
  const match = toFixtureMatch(tournament, fixture);
  const winnerId = getOpponentId(match, userId);
  enqueueNotification(context, { userId: winnerId, type: 'walkover-awarded', params: { matchId: match.id } });
  return applyMatchToBracket(tournament, recordForfeit(context, draft, match, winnerId));
}

/**
 * Removes the undrawn entries of the leaver `userId`, and turns their drawn fixtures into walkovers or byes.
 * The caller saves `draft`. Finished tournaments are included, because a void can reopen them.
 */
export async function withdrawFromTournaments(context, draft, userId) {
  const tournaments = await context.transaction.runQuery(
    getTournamentCollection(context).where('entrantIds', 'array-contains', userId),
  );
  for (const tournament of tournaments) {
    const updatedTournament = tournament.fixtures.length
      ? addLeaverToBracket(forfeitScheduledFixture(context, draft, tournament, userId), userId)
      : removeEntry(tournament, userId);
    saveBracket(context, tournament, updatedTournament);
  }
}
