import {
  BLOCKING_FRIENDLY_STATUSES,
  COUNTED_STATUSES,
  getPairKey,
  RESULT_STATUSES,
} from '../functions/domain/matches.js';
import { getPlayerPath } from './accountSources.js';

const PAGE_SIZE = 20;
const MAX_OPEN_MATCH_COUNT = 50;
const HEAD_TO_HEAD_MATCH_COUNT = 5;

const getStatusFilter = (statuses) => ['status', 'in', statuses];

const getPlayerMatchesSource = (arenaId, userId, filters, limit) => ({
  path: getPlayerPath(arenaId, userId, 'playerMatches'),
  originalPath: ['arenas', arenaId, 'matches'],
  filters,
  limit,
});

const getLatestMatchesSource = (arenaId, userId, filters, limit) => ({
  ...getPlayerMatchesSource(arenaId, userId, filters, limit),
  order: [['postedAt', 'desc']],
});

function getLatestPairMatchesSource(arenaId, playerIds, statuses) {
  const filters = [['pairKey', '==', getPairKey(playerIds)], getStatusFilter(statuses)];
  return getLatestMatchesSource(arenaId, playerIds[0], filters, HEAD_TO_HEAD_MATCH_COUNT);
}

export const getMatchSource = (arenaId, matchId) => ({ path: ['arenas', arenaId, 'matches', matchId] });

export function getOpenMatchesSource(arenaId, userId) {
  const filter = getStatusFilter(['scheduled', 'proposed', 'posted', 'disputed']);
  return getPlayerMatchesSource(arenaId, userId, [filter], MAX_OPEN_MATCH_COUNT);
}

export const getDisputedMatchesSource = (arenaId) => ({
  path: ['arenas', arenaId, 'disputedMatches'],
  originalPath: ['arenas', arenaId, 'matches'],
  limit: MAX_OPEN_MATCH_COUNT,
});

export const getMatchHistorySource = (arenaId, userId) =>
  getLatestMatchesSource(arenaId, userId, [getStatusFilter(RESULT_STATUSES)], PAGE_SIZE);

export const getLastMatchSource = (arenaId, userId) =>
  getLatestMatchesSource(arenaId, userId, [getStatusFilter(COUNTED_STATUSES)], 1);

export const getPairMatchesSource = (arenaId, playerIds) =>
  getLatestPairMatchesSource(arenaId, playerIds, COUNTED_STATUSES);

/** The pair's matches that could prevent a new friendly. */
export const getFriendlyCheckSource = (arenaId, playerIds) =>
  getLatestPairMatchesSource(arenaId, playerIds, BLOCKING_FRIENDLY_STATUSES);

export const getOpponentRecordSource = (arenaId, userId, opponentId) => ({
  path: getPlayerPath(arenaId, userId, 'opponentRecords', opponentId),
});

export const getOpponentRecordsSource = (arenaId, userId) => ({
  path: getPlayerPath(arenaId, userId, 'opponentRecords'),
  filters: [['matchCount', '>', 0]],
  order: [['matchCount', 'desc']],
  limit: PAGE_SIZE,
});
