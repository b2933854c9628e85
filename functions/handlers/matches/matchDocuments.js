import { getMatchStatus } from '../../domain/matches.js';
import { getArenaCollection } from '../core/documents.js';

export const getMatchRef = (context, matchId) => getArenaCollection(context, 'matches').doc(matchId);

export function saveMatch(context, { id, ...fields }) {
  context.transaction.set(getMatchRef(context, id), fields);
}

/** Returns the matches of `seasonId` that are disputed, or can still be disputed until their `disputeBy`. */
export async function findUnsettledMatches(context, seasonId) {
  const matches = await context.transaction.runQuery(
    getArenaCollection(context, 'matches')
      .where('seasonId', '==', seasonId)
      .where('status', 'in', ['posted', 'disputed']),
  );
  return matches.filter((match) => getMatchStatus(match, context.now) !== 'confirmed');
}

/** Cancels the friendlies that await agreement: those of `userId`, or else the whole arena's. */
export async function cancelProposedFriendlies(context, userId) {
  const arenaQuery = getArenaCollection(context, 'matches').where('status', '==', 'proposed');
  const query = userId ? arenaQuery.where('playerIds', 'array-contains', userId) : arenaQuery;
  for (const match of await context.transaction.runQuery(query)) {
    saveMatch(context, { ...match, status: 'cancelled' });
  }
}
