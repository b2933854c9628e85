import { EmptyState } from '../EmptyState.jsx';

export function MissingMatch({ onOpenPlay }) {
  return (
    <EmptyState
      icon="tennisball-outline"
      title="This match no longer exists"
      message="Its pairing may have changed. Your current matches are under Play."
      actionLabel="Open Play"
      onAction={onOpenPlay}
    />
  );
}
