import { useMemo } from 'react';
import { createPlayerSearch } from '../../utils/playerSearch.js';

/** Returns the `players` whose name matches `text`. */
export function usePlayerSearch(players, text) {
  const searchPlayers = useMemo(() => createPlayerSearch(players), [players]);
  return useMemo(() => searchPlayers(text), [searchPlayers, text]);
}
