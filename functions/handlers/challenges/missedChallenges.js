import { getSeasonRefusalReason } from '../../domain/seasons.js';
import { getArenaCollection, requireArenaDocument } from '../core/documents.js';

const getCounterRef = (context, userId) => getArenaCollection(context, 'missedChallenges').doc(userId);

/** Counts a challenge that was declined or expired at `missedAt`, unless its season prevented accepting it. */
export async function recordMissedChallenge(context, { challengedId, seasonId }, missedAt) {
  const season = await requireArenaDocument(context, 'seasons', seasonId);
  if (getSeasonRefusalReason(season, context.arena.timezone, missedAt)) return;

  const counterRef = getCounterRef(context, challengedId);
  const { count = 0, resetAt = 0 } = (await context.transaction.getDocument(counterRef)) ?? {};
  // A late job can report an expiry from before the player's latest acceptance.
  if (missedAt >= resetAt) context.transaction.set(counterRef, { count: count + 1, resetAt });
}

export function resetMissedChallenges(context, userId) {
  context.transaction.set(getCounterRef(context, userId), { count: 0, resetAt: context.now });
}
