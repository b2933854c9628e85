import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { tw } from '../constants/tw.js';
import { LoadMoreButton } from './LoadMoreButton.jsx';
import { QueryView } from './QueryView.jsx';
import { useScrollProps } from './useScrollProps.jsx';

// FlashList otherwise anchors on a row, and scrolls when a result or a filter reorders the rows.
const DISABLED_ANCHORING = { disabled: true };

function RowSeparator() {
  return <View style={tw`h-2`} />;
}

/**
 * The FlashList of a Page with `isScrollable={false}`. With no rows it shows the state of `queries`, then
 * `emptyState`. `pagedQuery` loads further pages. Other props go to FlashList.
 */
export function PageList({ queries = [], pagedQuery, emptyState = null, ...listProps }) {
  const scrollProps = useScrollProps(queries);
  return (
    <FlashList
      maintainVisibleContentPosition={DISABLED_ANCHORING}
      keyExtractor={(item) => item.id}
      ItemSeparatorComponent={RowSeparator}
      ListEmptyComponent={<QueryView queries={queries}>{() => emptyState}</QueryView>}
      ListFooterComponent={pagedQuery && <LoadMoreButton pagedQuery={pagedQuery} />}
      onEndReached={pagedQuery?.fetchNextPage}
      {...scrollProps}
      {...listProps}
    />
  );
}
