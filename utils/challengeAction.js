import { getOpponentId } from '../functions/domain/matches.js';

const OPEN_CHALLENGE_REASONS = ['challenge-open', 'pair-challenge-open'];

function getOpenChallengeAction({ challenge, reason }, userId) {
  const action = { opponentId: getOpponentId(challenge, userId), params: { challengeId: challenge.id } };
  const canPost = challenge.status === 'accepted' && OPEN_CHALLENGE_REASONS.includes(reason);
  return canPost
    ? { ...action, label: 'Post result', route: 'ResultEntry', variant: 'primary' }
    : { ...action, label: 'View challenge', route: 'ChallengeDetail', variant: 'secondary' };
}

/**
 * Converts the `eligibility` of `userId` to the one button that the rankings offer them, as
 * `{ opponentId, label, variant, route, params }`, or to null.
 */
export function getChallengeAction(eligibility, userId) {
  if (eligibility.challenge) return getOpenChallengeAction(eligibility, userId);
  if (eligibility.reason) return null;
  return {
    opponentId: eligibility.target.userId,
    label: 'Challenge',
    route: 'ChallengeNew',
    variant: 'primary',
  };
}

/** Returns the refusal reason to explain, or null if there is none or the neighbour's button makes it plain. */
export function getVisibleRefusalReason({ target, challenge, reason }) {
  const isNeighbourChallenge =
    OPEN_CHALLENGE_REASONS.includes(reason) && challenge.playerIds.includes(target?.userId);
  return isNeighbourChallenge ? null : reason;
}
