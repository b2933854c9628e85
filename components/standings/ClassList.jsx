import { FlatList, View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { AppText } from '../AppText.jsx';
import { useScrollProps } from '../useScrollProps.jsx';

// Fills the screen of a tall phone.
const INITIAL_ROW_COUNT = 12;

/** The list of a Page with `isScrollable={false}`. For 30 rows, FlashList's measuring costs more than it saves. */
export function ClassList({ queries, hint, classes, renderClass }) {
  const scrollProps = useScrollProps(queries);
  return (
    <FlatList
      data={classes}
      initialNumToRender={INITIAL_ROW_COUNT}
      ListHeaderComponent={
        <AppText tone="secondary" style={tw`mb-1`}>
          {hint}
        </AppText>
      }
      renderItem={({ item, index }) => <View style={tw`mt-2`}>{renderClass(item, index)}</View>}
      {...scrollProps}
    />
  );
}
