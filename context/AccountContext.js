import { createContext, useContext } from 'react';

export const AccountContext = createContext(null);

export const MemberContext = createContext(null);

/**
 * Returns `{ userId, profile, membership, arenaId, isOrganizer, queries, memberQueries }`, or null when signed out.
 * `profile` and `membership` are undefined until loaded. `arenaId` is null unless the membership is active.
 */
export const useAccount = () => useContext(AccountContext);

/**
 * Returns `{ userId, arenaId, isOrganizer, arena, timezone, standings, getPlayerName, queries }`.
 * Never null on a 'member' or 'organizer' route.
 */
export const useMember = () => useContext(MemberContext);
