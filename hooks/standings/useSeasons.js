import { useMemo } from 'react';
import { useMember } from '../../context/AccountContext.js';
import { sendCommand } from '../../firebase/commands.js';
import {
  getSeasonsSource,
  getSeasonSummariesSource,
  getStandingsSource,
} from '../../firebase/standingsSources.js';
import { getSeasonPrompt } from '../../functions/domain/seasons.js';
import { decodeStandings } from '../../functions/domain/standings.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useServerQuery } from '../useServerQuery.js';
import { useToday } from '../useToday.js';

/** The arena's seasons, latest first. */
export function useSeasons() {
  const { arenaId } = useMember();
  return useLiveQuery(getSeasonsSource(arenaId));
}

/** Returns the result of `getSeasonPrompt`, or null until the seasons have loaded. */
export function useSeasonPrompt() {
  const { standings } = useMember();
  const today = useToday();
  const seasons = useSeasons().data;
  return seasons ? getSeasonPrompt(standings.season, seasons, today) : null;
}

/** The closed seasons of `playerId`, latest first. */
export function useSeasonSummaries(playerId) {
  const { arenaId } = useMember();
  return useLiveQuery(getSeasonSummariesSource(arenaId, playerId));
}

/** The final standings of a closed season, with the members' current names. */
export function useFinalStandings(seasonId) {
  const { arenaId, getPlayerName } = useMember();
  const query = useLiveQuery(getStandingsSource(arenaId, seasonId));
  const archive = query.data;
  const data = useMemo(() => {
    if (!archive) return archive;
    const standings = decodeStandings(archive);
    const entries = standings.entries.map((entry) => ({
      ...entry,
      displayName: getPlayerName(entry.userId),
    }));
    return { ...standings, entries };
  }, [archive, getPlayerName]);
  return { ...query, data };
}

/** `error` is the Refusal that closing the season would meet. */
export function useSeasonClosePreview(seasonId) {
  const { arenaId } = useMember();
  return useServerQuery(
    ['seasonClosePreview', seasonId],
    (firebase) => sendCommand(firebase, 'standings.previewSeasonClose', { arenaId, seasonId }),
    { retry: false, gcTime: 0, staleTime: 'static', meta: { isTransient: true } },
  );
}
