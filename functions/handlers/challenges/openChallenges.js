import {
  getChallengeStatusRefusalReason,
  isChallengeOpen,
  OPEN_CHALLENGE_STATUSES,
} from '../../domain/challenges.js';
import { getOpponentId } from '../../domain/matches.js';
import { Refusal } from '../../domain/refusal.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { getOpenChallengeCollection, getPlayerChallenges, updateChallenge } from './challengeDocuments.js';

export function assertChallengeStatus({ now }, challenge, expectedStatus) {
  const reason = getChallengeStatusRefusalReason(challenge, expectedStatus, now);
  if (reason) throw new Refusal(reason);
}

/** Returns the challenges that are open at `context.now`: those of `userId`, or else the whole arena's. */
export async function listOpenChallenges(context, { userId } = {}) {
  const query = userId
    ? getPlayerChallenges(context, userId).where('status', 'in', OPEN_CHALLENGE_STATUSES)
    : getOpenChallengeCollection(context);
  const challenges = await context.transaction.runQuery(query);
  return challenges.filter((challenge) => isChallengeOpen(challenge, context.now));
}

/** `cause` is 'withdrawn', 'organizer', 'away', 'left' or 'season-closed'. Notifies every player but the caller. */
export function cancelChallenges(context, challenges, cause) {
  for (const challenge of challenges) {
    updateChallenge(context, challenge, { status: 'cancelled', cancelCause: cause });
    for (const userId of challenge.playerIds.filter((playerId) => playerId !== context.userId)) {
      enqueueNotification(context, {
        userId,
        type: 'challenge-cancelled',
        params: { challengeId: challenge.id, actorId: getOpponentId(challenge, userId) },
      });
    }
  }
}
