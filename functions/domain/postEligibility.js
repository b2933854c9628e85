import { getChallengeStatusRefusalReason } from './challenges.js';
import {
  BLOCKING_FRIENDLY_STATUSES,
  canPostResult,
  FRIENDLY_INTERVAL_MS,
  getMatchStatus,
  getSide,
} from './matches.js';
import { Refusal } from './refusal.js';
import { formatScore } from './score.js';
import { getSeasonRefusalReason } from './seasons.js';
import { findEntry } from './standings.js';

const isBlockingFriendly = (match, now) =>
  match.type === 'friendly' &&
  now - match.postedAt < FRIENDLY_INTERVAL_MS &&
  BLOCKING_FRIENDLY_STATUSES.includes(getMatchStatus(match, now));

function getFriendlyRefusal({ playerAId, playerBId }, { pairMatches, standings, now }) {
  if (playerBId === playerAId || !findEntry(standings, playerBId)) return new Refusal('invalid-opponent');
  const blockingMatch = pairMatches.find((match) => isBlockingFriendly(match, now));
  if (!blockingMatch) return null;
  const reason = blockingMatch.status === 'proposed' ? 'friendly-pending' : 'friendly-too-soon';
  return new Refusal(reason, { matchId: blockingMatch.id });
}

/**
 * Returns the Refusal that a new result for `match` from `membership` gets at `now`, or null.
 * A challenge's match needs its `challenge`, and a friendly needs the pair's recent `pairMatches`.
 */
export function getPostRefusal(match, { challenge, pairMatches, standings, membership, timezone, now }) {
  if (!canPostResult(match, membership)) return new Refusal('not-match-player');
  if (match.status !== 'scheduled') {
    const score = formatScore(match, getSide(match, membership.userId));
    return new Refusal('result-exists', { matchId: match.id, score });
  }

  const reason =
    getSeasonRefusalReason(standings.season, timezone, now) ??
    (challenge && getChallengeStatusRefusalReason(challenge, 'accepted', now));
  if (reason) return new Refusal(reason);
  return match.type === 'friendly' ? getFriendlyRefusal(match, { pairMatches, standings, now }) : null;
}
