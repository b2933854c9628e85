import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext.js';

/**
 * Calls `fetchData(firebase)` on mount and after every write, and returns `{ data, error, updatedAt, refetch }`.
 * `options` goes to useQuery; `meta: { isTransient: true }` keeps the data out of the persisted cache.
 */
export function useServerQuery(queryKey, fetchData, options = {}) {
  const { firebase } = useServices();
  const { data, error, dataUpdatedAt, refetch } = useQuery({
    queryKey,
    queryFn: () => fetchData(firebase),
    ...options,
  });
  return { data, error, updatedAt: dataUpdatedAt, refetch };
}
