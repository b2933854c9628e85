import { useEffect, useRef } from 'react';
import { useMember } from '../../context/AccountContext.js';
import {
  getCurrentTournamentsSource,
  getPastTournamentsSource,
  getTournamentSource,
} from '../../firebase/tournamentSources.js';
import { formatFixtureLabel } from '../../utils/tournamentLabels.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { usePagedQuery } from '../usePagedQuery.js';

/** Returns the live query of one tournament. Its `data` is null without a `tournamentId`. */
export function useTournament(tournamentId) {
  const { arenaId } = useMember();
  return useLiveQuery(tournamentId ? getTournamentSource(arenaId, tournamentId) : null);
}

function useCurrentTournaments() {
  return useLiveQuery(getCurrentTournamentsSource(useMember().arenaId));
}

/** Returns the live query of open and running tournaments, and the paged query of those that ended. */
export function useTournaments() {
  const currentQuery = useCurrentTournaments();
  const pastQuery = usePagedQuery(getPastTournamentsSource(useMember().arenaId));

  // A tournament that ends or reopens moves between the two queries, and only the first is live.
  const currentCount = currentQuery.data?.length;
  const previousCountRef = useRef(currentCount);
  const { refetch: refetchPast } = pastQuery;
  useEffect(() => {
    const previousCount = previousCountRef.current;
    previousCountRef.current = currentCount;
    if (previousCount !== undefined && previousCount !== currentCount) refetchPast();
  }, [currentCount, refetchPast]);

  return { currentQuery, pastQuery, queries: [currentQuery, pastQuery] };
}

/** Returns `getFixtureLabel(match)`, which names the matches of running tournaments from one query. */
export function useFixtureLabels() {
  const { data: tournaments } = useCurrentTournaments();
  return (match) =>
    formatFixtureLabel(
      tournaments?.find(({ id }) => id === match.tournamentId),
      match,
    );
}
