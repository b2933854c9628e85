import { useIsOffline } from '../context/ConnectivityContext.js';
import { EmptyState } from './EmptyState.jsx';
import { Skeleton } from './Skeleton.jsx';

/** Renders `children()` once all `queries` have data. Until then it renders a skeleton, or the failure with a retry. */
export function QueryView({ queries, skeletonRowCount, children }) {
  const isOffline = useIsOffline();
  const pendingQueries = queries.filter((query) => query.data === undefined);
  if (pendingQueries.length === 0) return children();

  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title="You’re offline"
        message="This isn’t saved on your phone yet. It loads when you’re back online."
      />
    );
  }
  if (pendingQueries.some((query) => query.error)) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Couldn’t load this"
        message="Check your connection and try again."
        actionLabel="Try again"
        onAction={() => pendingQueries.forEach((query) => query.refetch())}
      />
    );
  }
  return <Skeleton rowCount={skeletonRowCount} />;
}
