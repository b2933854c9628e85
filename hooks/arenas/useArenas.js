import { useMemo } from 'react';
import { getArenaSource } from '../../firebase/accountSources.js';
import { getArenaRangeSource } from '../../firebase/arenaSources.js';
import { fetchSource } from '../../firebase/reads.js';
import { searchArenasAround, toCoarsePoint } from '../../utils/arenaSearch.js';
import { sortByDistance } from '../../utils/distance.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useServerQuery } from '../useServerQuery.js';

/** An arena's public details. `data` is null without an `arenaId`, and for a missing or hidden arena. */
export function useArena(arenaId) {
  const query = useLiveQuery(arenaId ? getArenaSource(arenaId) : null);
  const isHidden = query.error?.code === 'permission-denied';
  return isHidden ? { ...query, data: null, error: null } : query;
}

/** The arenas around `origin`, nearest first. Only the coarse point reaches the server. */
export function useNearbyArenas(origin) {
  const center = origin && toCoarsePoint(origin);
  const query = useServerQuery(
    ['nearbyArenas', center],
    (firebase) => searchArenasAround(center, (range) => fetchSource(firebase, getArenaRangeSource(range))),
    { enabled: Boolean(center) },
  );
  const data = useMemo(() => query.data && sortByDistance(query.data, origin), [query.data, origin]);
  return { ...query, data };
}
