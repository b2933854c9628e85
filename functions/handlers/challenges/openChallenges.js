import { getChallengeStatusRefusalReason, isChallengeOpen, listChallenges } from '../../domain/challenges.js';
import { getOpponentId } from '../../domain/matches.js';
import { Refusal } from '../../domain/refusal.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { getChallengeListRef, getOpenChallengeCollection, updateChallenge } from './challengeDocuments.js';

export function assertChallengeStatus({ now }, challenge, expectedStatus) {
  const reason = getChallengeStatusRefusalReason(challenge, expectedStatus, now);
  if (reason) throw new Refusal(reason);
}

const filterOpenChallenges = ({ now }, challenges) =>
  challenges.filter((challenge) => isChallengeOpen(challenge, now));

export async function listPlayerOpenChallenges(context, userId) {
  const challengeList = await context.transaction.getDocument(getChallengeListRef(context, userId));
  return filterOpenChallenges(context, listChallenges(challengeList));
}

export const listArenaOpenChallenges = async (context) =>
  filterOpenChallenges(context, await context.transaction.runQuery(getOpenChallengeCollection(context)));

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
