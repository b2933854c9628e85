import { MISSED_CHALLENGE_THRESHOLD } from '../functions/domain/challenges.js';

const PAGE_SIZE = 20;
const MAX_UNRESPONSIVE_PLAYER_COUNT = 100;

export const getChallengeSource = (arenaId, challengeId) => ({
  path: ['arenas', arenaId, 'challenges', challengeId],
});

export const getChallengeListSource = (arenaId, userId) => ({
  path: ['arenas', arenaId, 'challengeLists', userId],
});

export const getArenaOpenChallengesSource = (arenaId) => ({
  path: ['arenas', arenaId, 'openChallenges'],
  order: [['createdAt', 'desc']],
  limit: PAGE_SIZE,
});

export const getMissedChallengesSource = (arenaId) => ({
  path: ['arenas', arenaId, 'missedChallenges'],
  filters: [['count', '>=', MISSED_CHALLENGE_THRESHOLD]],
  limit: MAX_UNRESPONSIVE_PLAYER_COUNT,
});
