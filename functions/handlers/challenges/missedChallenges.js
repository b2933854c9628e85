import { getArenaCollection } from '../core/documents.js';

const getCounterRef = (context, userId) => getArenaCollection(context, 'missedChallenges').doc(userId);

/** Counts a challenge that `userId` declined or let expire at `missedAt`. */
export async function recordMissedChallenge(context, userId, missedAt) {
  const counterRef = getCounterRef(context, userId);
  const { count = 0, resetAt = 0 } = (await context.transaction.getDocument(counterRef)) ?? {};
  // A late job can report an expiry from before the player's latest acceptance.
  if (missedAt >= resetAt) context.transaction.set(counterRef, { count: count + 1, resetAt });
}

export function resetMissedChallenges(context, userId) {
  context.transaction.set(getCounterRef(context, userId), { count: 0, resetAt: context.now });
}
