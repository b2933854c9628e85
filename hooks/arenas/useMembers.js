import { useMemo } from 'react';
import { useAccount, useMember } from '../../context/AccountContext.js';
import { getJoinRequestsSource, JOIN_REQUEST_LIMIT } from '../../firebase/arenaSources.js';
import { toSearchKey } from '../../functions/domain/text.js';
import { useLiveQuery } from '../useLiveQuery.js';

/** The oldest requests to join. `data` is null unless the user is an organizer. */
export function useJoinRequests() {
  const { arenaId, isOrganizer } = useAccount();
  const query = useLiveQuery(isOrganizer ? getJoinRequestsSource(arenaId) : null);
  return { ...query, isTruncated: query.data?.length === JOIN_REQUEST_LIMIT };
}

// Precomputed keys, because localeCompare is slow on Hermes.
const sortByName = (entries) =>
  entries
    .map((entry) => ({ entry, key: toSearchKey(entry.displayName) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ entry }) => entry);

/** Returns the standings entry of every active member, in alphabetical order, or none unless `isEnabled`. */
export function useSortedMembers({ isEnabled = true } = {}) {
  const entries = useMember()?.standings.entries;
  return useMemo(() => (isEnabled ? sortByName(entries) : []), [isEnabled, entries]);
}
