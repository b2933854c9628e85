import { getMatchStatus } from '../../domain/matches.js';
import { getArenaCollection, getPlayerCollection } from '../core/documents.js';

export const getMatchRef = (context, matchId) => getArenaCollection(context, 'matches').doc(matchId);

export const getPlayerMatches = (context, userId) => getPlayerCollection(context, userId, 'playerMatches');

/** The organizers' copy of a match, which exists while it is disputed. */
export const getDisputedMatchRef = (context, matchId) =>
  getArenaCollection(context, 'disputedMatches').doc(matchId);

/** Returns the references of a match and of each player's copy. */
const listMatchRefs = (context, { id, playerIds }) => [
  getMatchRef(context, id),
  ...playerIds.map((userId) => getPlayerMatches(context, userId).doc(id)),
];

export function saveMatch(context, match) {
  const { id, ...fields } = match;
  for (const ref of listMatchRefs(context, match)) context.transaction.set(ref, fields);
  if (match.status === 'disputed') context.transaction.set(getDisputedMatchRef(context, id), fields);
}

export function updateMatchEffects(context, { matchId, effects }) {
  for (const ref of listMatchRefs(context, { id: matchId, playerIds: Object.keys(effects) })) {
    context.transaction.update(ref, { effects });
  }
}

export function deleteMatch(context, match) {
  for (const ref of listMatchRefs(context, match)) context.transaction.delete(ref);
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
  const matches = userId ? getPlayerMatches(context, userId) : getArenaCollection(context, 'matches');
  for (const match of await context.transaction.runQuery(matches.where('status', '==', 'proposed'))) {
    saveMatch(context, { ...match, status: 'cancelled' });
  }
}
