import {
  BLOCKING_FRIENDLY_STATUSES,
  COUNTED_STATUSES,
  getOpponentRecordId,
  getPairKey,
  RESULT_STATUSES,
} from '../functions/domain/matches.js';

const PAGE_SIZE = 20;
const MAX_OPEN_MATCH_COUNT = 50;
const HEAD_TO_HEAD_MATCH_COUNT = 5;

const getPlayerFilter = (userId) => ['playerIds', 'array-contains', userId];
const getPairFilter = (playerIds) => ['pairKey', '==', getPairKey(playerIds)];

const getLatestMatchesSource = (arenaId, filter, statuses, limit) => ({
  path: ['arenas', arenaId, 'matches'],
  filters: [filter, ['status', 'in', statuses]],
  order: [['postedAt', 'desc']],
  limit,
});

export const getMatchSource = (arenaId, matchId) => ({ path: ['arenas', arenaId, 'matches', matchId] });

export const getOpenMatchesSource = (arenaId, userId) => ({
  path: ['arenas', arenaId, 'matches'],
  filters: [getPlayerFilter(userId), ['status', 'in', ['scheduled', 'proposed', 'posted', 'disputed']]],
  limit: MAX_OPEN_MATCH_COUNT,
});

export const getDisputedMatchesSource = (arenaId) => ({
  path: ['arenas', arenaId, 'matches'],
  filters: [['status', '==', 'disputed']],
  limit: MAX_OPEN_MATCH_COUNT,
});

export const getMatchHistorySource = (arenaId, userId) =>
  getLatestMatchesSource(arenaId, getPlayerFilter(userId), RESULT_STATUSES, PAGE_SIZE);

export const getLastMatchSource = (arenaId, userId) =>
  getLatestMatchesSource(arenaId, getPlayerFilter(userId), COUNTED_STATUSES, 1);

export const getPairMatchesSource = (arenaId, playerIds) =>
  getLatestMatchesSource(arenaId, getPairFilter(playerIds), COUNTED_STATUSES, HEAD_TO_HEAD_MATCH_COUNT);

/** The pair's matches that could prevent a new friendly. */
export const getFriendlyCheckSource = (arenaId, playerIds) =>
  getLatestMatchesSource(
    arenaId,
    getPairFilter(playerIds),
    BLOCKING_FRIENDLY_STATUSES,
    HEAD_TO_HEAD_MATCH_COUNT,
  );

export const getOpponentRecordSource = (arenaId, userId, opponentId) => ({
  path: ['arenas', arenaId, 'opponentRecords', getOpponentRecordId(userId, opponentId)],
});

export const getOpponentRecordsSource = (arenaId, userId) => ({
  path: ['arenas', arenaId, 'opponentRecords'],
  filters: [
    ['userId', '==', userId],
    ['matchCount', '>', 0],
  ],
  order: [['matchCount', 'desc']],
  limit: PAGE_SIZE,
});
