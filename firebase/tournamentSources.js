import { CURRENT_STATUSES, MAX_CURRENT_TOURNAMENT_COUNT } from '../functions/domain/tournaments.js';

const PAST_PAGE_SIZE = 5;

export const getTournamentSource = (arenaId, tournamentId) => ({
  path: ['arenas', arenaId, 'tournaments', tournamentId],
});

export const getCurrentTournamentsSource = (arenaId) => ({
  path: ['arenas', arenaId, 'tournaments'],
  filters: [['status', 'in', CURRENT_STATUSES]],
  // A disputed final reopens a tournament even when the arena is at its limit.
  limit: 2 * MAX_CURRENT_TOURNAMENT_COUNT,
});

export const getPastTournamentsSource = (arenaId) => ({
  path: ['arenas', arenaId, 'tournaments'],
  filters: [['endedAt', '>', 0]],
  order: [['endedAt', 'desc']],
  limit: PAST_PAGE_SIZE,
});
