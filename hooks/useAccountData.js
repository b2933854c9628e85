import { useMemo } from 'react';
import {
  getArenaSource,
  getCurrentStandingsSource,
  getMembershipSource,
  getProfileSource,
} from '../firebase/accountSources.js';
import { decodeStandings, findEntry } from '../functions/domain/standings.js';
import { FORMER_PLAYER_NAME } from '../functions/domain/text.js';
import { useCacheEviction } from './useCacheEviction.js';
import { useLiveQuery } from './useLiveQuery.js';

const PINNED = { isPinned: true };

function createNameLookup(standings) {
  const namesByUserId = new Map(standings.entries.map((entry) => [entry.userId, entry.displayName]));
  return (userId) => namesByUserId.get(userId) ?? FORMER_PLAYER_NAME;
}

/** Loads the values of AccountContext and MemberContext. */
export function useAccountData(userId) {
  const profileQuery = useLiveQuery(getProfileSource(userId), PINNED);
  const membershipQuery = useLiveQuery(getMembershipSource(userId), PINNED);
  const membership = membershipQuery.data;
  const arenaId = membership?.status === 'active' ? membership.arenaId : null;
  const isOrganizer = arenaId !== null && membership.role === 'organizer';
  useCacheEviction(membership === undefined ? undefined : arenaId);

  const arenaQuery = useLiveQuery(arenaId && getArenaSource(arenaId), PINNED);
  const standingsQuery = useLiveQuery(arenaId && getCurrentStandingsSource(arenaId), PINNED);
  const standings = useMemo(
    () => standingsQuery.data && decodeStandings(standingsQuery.data),
    [standingsQuery.data],
  );
  const getPlayerName = useMemo(() => standings && createNameLookup(standings), [standings]);

  return useMemo(() => {
    const arena = arenaQuery.data;
    const memberQueries = [arenaQuery, standingsQuery];
    const account = {
      userId,
      profile: profileQuery.data,
      membership,
      arenaId,
      isOrganizer,
      queries: [profileQuery, membershipQuery],
      memberQueries,
    };
    // On a removal, the standings can arrive before the membership does.
    if (!arena || !standings || !findEntry(standings, userId)) return { account, member: null };
    return {
      account,
      member: {
        userId,
        arenaId,
        isOrganizer,
        arena,
        timezone: arena.timezone,
        standings,
        getPlayerName,
        queries: memberQueries,
      },
    };
  }, [
    userId,
    profileQuery,
    membershipQuery,
    membership,
    arenaId,
    isOrganizer,
    arenaQuery,
    standingsQuery,
    standings,
    getPlayerName,
  ]);
}
