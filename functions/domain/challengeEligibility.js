import { isChallengeOpen } from './challenges.js';
import { getSeasonRefusalReason } from './seasons.js';
import { findChallengeTarget, findEntry } from './standings.js';

function getLadderRefusalReason(entry, target) {
  if (!entry?.classId) return 'challenger-classless';
  if (entry.away) return 'challenger-away';
  return target ? null : 'top-of-class';
}

function findBlockingChallenge(openChallenges, userId, target) {
  return (
    openChallenges.find(({ challengerId }) => challengerId === userId) ??
    openChallenges.find(
      ({ challengerId, challengedId }) => challengerId === target?.userId && challengedId === userId,
    ) ??
    null
  );
}

function getOpenChallengeRefusalReason(challenge, userId) {
  if (!challenge) return null;
  return challenge.challengerId === userId ? 'challenge-open' : 'pair-challenge-open';
}

/**
 * Judges whether `userId`, whose challenges are `challenges`, may issue one at `now`. Returns:
 * - `target`: the entry directly above them, or null;
 * - `challenge`: the open challenge that prevents a new one, or null;
 * - `reason`: the refusal reason, or null if they may challenge `target`.
 */
export function getChallengeEligibility({ standings, userId, challenges, timezone, now }) {
  const target = findChallengeTarget(standings, userId);
  const openChallenges = challenges.filter((candidate) => isChallengeOpen(candidate, now));
  const challenge = findBlockingChallenge(openChallenges, userId, target);
  const reason =
    getSeasonRefusalReason(standings.season, timezone, now) ??
    getOpenChallengeRefusalReason(challenge, userId) ??
    getLadderRefusalReason(findEntry(standings, userId), target);
  return { target, challenge, reason };
}
