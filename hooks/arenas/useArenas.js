import { keepPreviousData } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { getArenaSource } from '../../firebase/accountSources.js';
import { getArenaRangeSource } from '../../firebase/arenaSources.js';
import { fetchPage } from '../../firebase/reads.js';
import {
  findWiderRadiusKm,
  searchArenasAround,
  selectNearbyArenas,
  toCoarsePoint,
} from '../../utils/arenaSearch.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useServerQuery } from '../useServerQuery.js';

/** An arena's public details. `data` is null without an `arenaId`, and for a missing or hidden arena. */
export function useArena(arenaId) {
  const query = useLiveQuery(arenaId ? getArenaSource(arenaId) : null);
  const isHidden = query.error?.code === 'permission-denied';
  return isHidden ? { ...query, data: null, error: null } : query;
}

/** Reads every page of `range`, because geohash order is not distance order. */
async function fetchArenaRange(firebase, range) {
  const source = getArenaRangeSource(range);
  const arenas = [];
  let page;
  do {
    page = await fetchPage(firebase, source, arenas.at(-1) ?? null);
    arenas.push(...page);
  } while (page.length === source.limit);
  return arenas;
}

/**
 * The arenas within `radiusKm` of `origin`, nearest first. Only the coarse point reaches the server.
 * `widenSearch` is null at the largest radius.
 */
export function useNearbyArenas(origin) {
  const [widenedSearch, setWidenedSearch] = useState({ origin: null, minRadiusKm: 0 });
  const minRadiusKm = widenedSearch.origin === origin ? widenedSearch.minRadiusKm : 0;
  const center = origin && toCoarsePoint(origin);
  const query = useServerQuery(
    ['nearbyArenas', center, minRadiusKm],
    async (firebase) => ({
      candidates: await searchArenasAround(center, minRadiusKm, (range) => fetchArenaRange(firebase, range)),
      minRadiusKm,
    }),
    { enabled: Boolean(center), placeholderData: minRadiusKm > 0 ? keepPreviousData : undefined },
  );
  const { arenas, radiusKm } = useMemo(
    () => (query.data ? selectNearbyArenas(query.data.candidates, origin, query.data.minRadiusKm) : {}),
    [query.data, origin],
  );
  const widerRadiusKm = findWiderRadiusKm(radiusKm);

  return {
    ...query,
    data: arenas,
    radiusKm,
    isWidening: radiusKm < minRadiusKm,
    widenSearch: widerRadiusKm ? () => setWidenedSearch({ origin, minRadiusKm: widerRadiusKm }) : null,
  };
}
