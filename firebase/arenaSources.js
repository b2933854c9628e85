const ARENA_RANGE_LIMIT = 100;
export const JOIN_REQUEST_LIMIT = 100;

export const getArenaRangeSource = ([startHash, endHash]) => ({
  path: ['arenas'],
  filters: [
    ['hidden', '==', false],
    ['geohash', '>=', startHash],
    ['geohash', '<=', endHash],
  ],
  order: [['geohash', 'asc']],
  limit: ARENA_RANGE_LIMIT,
});

export const getJoinRequestsSource = (arenaId) => ({
  path: ['arenas', arenaId, 'joinRequests'],
  order: [['requestedAt', 'asc']],
  limit: JOIN_REQUEST_LIMIT,
});
