import {
  BLOCKING_FRIENDLY_STATUSES,
  createChallengeMatch,
  createFriendlyMatch,
  FRIENDLY_INTERVAL_MS,
} from '../../domain/matches.js';
import { Refusal } from '../../domain/refusal.js';
import { getChallengeRef } from '../challenges/challengeDocuments.js';
import { requireArenaDocument } from '../core/documents.js';
import { getMatchRef, getPlayerMatches } from './matchDocuments.js';

async function readChallengeTarget(context, challengeId) {
  const [challenge, storedMatch] = await context.transaction.getDocuments([
    getChallengeRef(context, challengeId),
    getMatchRef(context, challengeId),
  ]);
  if (!challenge) throw new Refusal('not-found');
  return { match: storedMatch ?? createChallengeMatch(challenge), challenge };
}

async function readFriendlyTarget(context, friendly) {
  const newMatch = createFriendlyMatch({ ...friendly, senderId: context.userId });
  const [storedMatch, pairMatches] = await Promise.all([
    context.transaction.getDocument(getMatchRef(context, newMatch.id)),
    context.transaction.runQuery(
      getPlayerMatches(context, context.userId)
        .where('pairKey', '==', newMatch.pairKey)
        .where('status', 'in', BLOCKING_FRIENDLY_STATUSES)
        .where('postedAt', '>', context.now - FRIENDLY_INTERVAL_MS)
        .orderBy('postedAt', 'desc'),
    ),
  ]);
  return { match: storedMatch ?? newMatch, pairMatches };
}

/** Locks and returns the `match` that a result is for, with the documents that `getPostRefusal` needs. */
export async function readPostTarget(context, { challengeId, matchId, friendly }) {
  if (challengeId) return readChallengeTarget(context, challengeId);
  if (friendly) return readFriendlyTarget(context, friendly);
  return { match: await requireArenaDocument(context, 'matches', matchId) };
}
