import { useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext.js';
import { fetchPage } from '../firebase/reads.js';

const flattenPages = ({ pages }) => pages.flat();

/** Reads an ordered `source` in pages of `source.limit`. `data` is the array of all loaded documents. */
export function usePagedQuery(source, { isPinned = false } = {}) {
  const { firebase } = useServices();
  const query = useInfiniteQuery({
    queryKey: ['paged', source],
    queryFn: ({ pageParam }) => fetchPage(firebase, source, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => (page.length === source.limit ? page.at(-1) : null),
    select: flattenPages,
    meta: { isPinned },
  });

  return {
    data: query.data,
    error: query.error,
    updatedAt: query.dataUpdatedAt,
    refetch: query.refetch,
    hasNextPage: query.hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage() {
      if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
    },
  };
}
