import { getCancelCause, getChallengeStatusRefusalReason } from '../functions/domain/challenges.js';
import { describeRefusal } from '../functions/domain/refusals/index.js';
import { previewResult } from '../functions/domain/standingsDraft/results.js';
import { getFirstName } from '../functions/domain/text.js';
import { formatRecord } from './standingsLabels.js';

export const CLOSED_CHALLENGE_PILLS = {
  played: { label: 'Played', tone: 'green' },
  declined: { label: 'Declined', tone: 'gray' },
  expired: { label: 'Expired', tone: 'gray' },
  cancelled: { label: 'Cancelled', tone: 'gray' },
};

const CANCEL_DESCRIPTIONS = {
  withdrawn: 'The challenger withdrew this challenge.',
  organizer: 'An organizer cancelled this challenge.',
  away: 'This challenge was cancelled when a player was set away.',
  left: 'This challenge was cancelled when a player left the arena.',
  'season-closed': 'This challenge was cancelled when the season closed.',
};

export const describeClosedChallenge = (challenge, now) =>
  CANCEL_DESCRIPTIONS[getCancelCause(challenge, now)] ??
  describeRefusal({ reason: getChallengeStatusRefusalReason(challenge, 'pending', now) });

/** Says what a win by the challenger would do to today's ladder. */
export function describeStakes({ challengerId, challengedId }, { standings, userId, getPlayerName }) {
  const effects = previewResult(standings, {
    type: 'challenge',
    winnerId: challengerId,
    loserId: challengedId,
    walkover: false,
    challengerId,
  });
  const { fromClassPos, toClassPos } = effects[challengerId];
  if (fromClassPos === toClassPos) return 'The ladder has moved, so only points are at stake.';
  if (challengerId === userId) return 'If you win, you swap places.';
  return `If ${getFirstName(getPlayerName(challengerId))} wins, ${challengedId === userId ? 'you' : 'they'} swap places.`;
}

export function describeHeadToHead(record) {
  if (record.wins + record.losses === 0) return 'You haven’t played yet';
  if (record.wins === record.losses) return `You’re level at ${formatRecord(record)}`;
  return `You ${record.wins > record.losses ? 'lead' : 'trail'} ${formatRecord(record)}`;
}
