import { MISSED_CHALLENGE_THRESHOLD, OPEN_CHALLENGE_STATUSES } from '../functions/domain/challenges.js';

const PAGE_SIZE = 20;
const MAX_UNRESPONSIVE_PLAYER_COUNT = 100;
const OPEN_FILTER = ['status', 'in', OPEN_CHALLENGE_STATUSES];
const NEWEST_FIRST = [['createdAt', 'desc']];

const getChallengesSource = (arenaId, filters, order = []) => ({
  path: ['arenas', arenaId, 'challenges'],
  filters,
  order,
  limit: PAGE_SIZE,
});

export const getChallengeSource = (arenaId, challengeId) => ({
  path: ['arenas', arenaId, 'challenges', challengeId],
});

export const getOpenChallengesSource = (arenaId, userId) =>
  getChallengesSource(arenaId, [['playerIds', 'array-contains', userId], OPEN_FILTER]);

export const getRecentChallengesSource = (arenaId, userId) =>
  getChallengesSource(arenaId, [['playerIds', 'array-contains', userId]], NEWEST_FIRST);

export const getArenaOpenChallengesSource = (arenaId) =>
  getChallengesSource(arenaId, [OPEN_FILTER], NEWEST_FIRST);

export const getMissedChallengesSource = (arenaId) => ({
  path: ['arenas', arenaId, 'missedChallenges'],
  filters: [['count', '>=', MISSED_CHALLENGE_THRESHOLD]],
  limit: MAX_UNRESPONSIVE_PLAYER_COUNT,
});
