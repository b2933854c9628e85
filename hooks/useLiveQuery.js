import { useIsRestoring, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { useServices } from '../context/ServicesContext.js';
import { fetchSource, subscribeToSource } from '../firebase/reads.js';
import { findListedDocument } from './findListedDocument.js';

/**
 * Listens to `source` (null for none) and returns `{ data, error, updatedAt, refetch }`.
 * `data` is undefined until the server or the persisted cache supplies it.
 * `isPinned` gives the query priority when the persisted cache is full.
 */
export function useLiveQuery(source, { isPinned = false } = {}) {
  const { firebase } = useServices();
  const queryClient = useQueryClient();
  // The cache persists only the changes that follow its restoration.
  const isRestoring = useIsRestoring();
  const sourceJson = JSON.stringify(source);
  const [failure, setFailure] = useState(null);
  if (failure && failure.sourceJson !== sourceJson) setFailure(null);
  const error = failure?.error ?? null;

  // The listener supplies the data, so the query function runs only for pull-to-refresh.
  const {
    data,
    dataUpdatedAt,
    refetch: refetchQuery,
  } = useQuery({
    queryKey: ['live', source],
    queryFn: () => fetchSource(firebase, source),
    enabled: false,
    initialData: () => findListedDocument(queryClient, source)?.data,
    initialDataUpdatedAt: () => findListedDocument(queryClient, source)?.updatedAt,
    meta: { isPinned },
  });

  useEffect(() => {
    const stableSource = JSON.parse(sourceJson);
    if (!stableSource || error || isRestoring) return undefined;
    return subscribeToSource(firebase, stableSource, {
      onData: (latestData) => queryClient.setQueryData(['live', stableSource], latestData),
      onError: (listenerError) => setFailure({ sourceJson, error: listenerError }),
    });
  }, [firebase, queryClient, sourceJson, error, isRestoring]);

  const hasSource = Boolean(source);
  const refetch = useCallback(async () => {
    setFailure(null);
    if (hasSource) await refetchQuery();
  }, [hasSource, refetchQuery]);

  return useMemo(
    () => ({ data: hasSource ? data : null, error, updatedAt: dataUpdatedAt, refetch }),
    [hasSource, data, error, dataUpdatedAt, refetch],
  );
}
