import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

/** Returns the id of the arena whose members alone may read `query`, or null for any other query. */
function getRestrictedArenaId({ queryKey: [, source] }) {
  const [collectionName, documentId, subcollectionName] = source?.path ?? [];
  return collectionName === 'arenas' && subcollectionName ? documentId : null;
}

/** Evicts the members-only data of every arena but `arenaId`, which is undefined until the membership loads. */
export function useCacheEviction(arenaId) {
  const queryClient = useQueryClient();
  const isRestoring = useIsRestoring();
  useEffect(() => {
    if (arenaId === undefined || isRestoring) return;
    queryClient.removeQueries({
      predicate: (query) => ![null, arenaId].includes(getRestrictedArenaId(query)),
    });
  }, [queryClient, isRestoring, arenaId]);
}
