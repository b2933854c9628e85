import { Button } from './Button.jsx';

export function LoadMoreButton({ pagedQuery }) {
  if (!pagedQuery.hasNextPage) return null;
  return (
    <Button
      variant="text"
      label="Show more"
      isLoading={pagedQuery.isFetchingNextPage}
      onPress={pagedQuery.fetchNextPage}
    />
  );
}
