import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { RefreshControl } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PAGE_PADDING, TAB_BAR_HEIGHT, TAB_BAR_MARGIN } from '../constants/layout.js';
import { palette } from '../constants/palette.js';

/** Returns the height that the home indicator and, inside a tab, the floating tab bar cover. */
export function useBottomInset() {
  const { bottom } = useSafeAreaInsets();
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return isInsideTabs ? Math.max(bottom, TAB_BAR_MARGIN) + TAB_BAR_HEIGHT : bottom;
}

/** Returns the props of a page's scroll view: padding, keyboard handling and pull-to-refresh of `queries`. */
export function useScrollProps(queries, { hasFooter = false } = {}) {
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refetchQueries() {
    setIsRefreshing(true);
    await Promise.all(queries.map((query) => query.refetch()));
    setIsRefreshing(false);
  }

  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: PAGE_PADDING,
      paddingTop: PAGE_PADDING,
      paddingBottom: PAGE_PADDING + (hasFooter ? 0 : bottomInset),
    },
    refreshControl:
      queries.length > 0 ? (
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refetchQueries}
          colors={[palette.green[700]]}
          tintColor={palette.green[700]}
        />
      ) : undefined,
  };
}
