import { MISSED_CHALLENGE_THRESHOLD, OPEN_CHALLENGE_STATUSES } from '../functions/domain/challenges.js';
import { getPlayerPath } from './accountSources.js';

const PAGE_SIZE = 20;
const MAX_UNRESPONSIVE_PLAYER_COUNT = 100;
const NEWEST_FIRST = [['createdAt', 'desc']];

const getPlayerChallengesSource = (arenaId, userId) => ({
  path: getPlayerPath(arenaId, userId, 'playerChallenges'),
  originalPath: ['arenas', arenaId, 'challenges'],
  limit: PAGE_SIZE,
});

export const getChallengeSource = (arenaId, challengeId) => ({
  path: ['arenas', arenaId, 'challenges', challengeId],
});

export const getOpenChallengesSource = (arenaId, userId) => ({
  ...getPlayerChallengesSource(arenaId, userId),
  filters: [['status', 'in', OPEN_CHALLENGE_STATUSES]],
});

export const getRecentChallengesSource = (arenaId, userId) => ({
  ...getPlayerChallengesSource(arenaId, userId),
  order: NEWEST_FIRST,
});

export const getArenaOpenChallengesSource = (arenaId) => ({
  path: ['arenas', arenaId, 'openChallenges'],
  order: NEWEST_FIRST,
  limit: PAGE_SIZE,
});

export const getMissedChallengesSource = (arenaId) => ({
  path: ['arenas', arenaId, 'missedChallenges'],
  filters: [['count', '>=', MISSED_CHALLENGE_THRESHOLD]],
  limit: MAX_UNRESPONSIVE_PLAYER_COUNT,
});
