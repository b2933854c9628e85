export const getProfileSource = (userId) => ({ path: ['users', userId] });

export const getMembershipSource = (userId) => ({ path: ['memberships', userId] });

export const getArenaSource = (arenaId) => ({ path: ['arenas', arenaId] });

export const getCurrentStandingsSource = (arenaId) => ({ path: ['arenas', arenaId, 'standings', 'current'] });

export const getPlayerPath = (arenaId, userId, ...segments) => [
  'arenas',
  arenaId,
  'players',
  userId,
  ...segments,
];
