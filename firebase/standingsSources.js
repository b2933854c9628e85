import { getPlayerPath } from './accountSources.js';

const MAX_SEASON_COUNT = 50;
const MAX_TREND_SEASON_COUNT = 20;

export const getStandingsSource = (arenaId, standingsId) => ({
  path: ['arenas', arenaId, 'standings', standingsId],
});

export const getSeasonsSource = (arenaId) => ({
  path: ['arenas', arenaId, 'seasons'],
  order: [['startDate', 'desc']],
  limit: MAX_SEASON_COUNT,
});

export const getSeasonSummariesSource = (arenaId, userId) => ({
  path: getPlayerPath(arenaId, userId, 'seasonSummaries'),
  order: [['closedAt', 'desc']],
  limit: MAX_TREND_SEASON_COUNT,
});
