import { View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { IconButton } from '../IconButton.jsx';

/** Moves the item `name`, at `index` of `itemCount`, by one. `onMove` receives the new index. */
export function ReorderButtons({ name, index, itemCount, disabled = false, onMove }) {
  return (
    <View style={tw`flex-row -mr-2`}>
      <IconButton
        icon="arrow-up"
        label={`Move ${name} up`}
        disabled={disabled || index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        icon="arrow-down"
        label={`Move ${name} down`}
        disabled={disabled || index === itemCount - 1}
        onPress={() => onMove(index + 1)}
      />
    </View>
  );
}
