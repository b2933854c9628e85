import { Children } from 'react';
import { View } from 'react-native';
import { tw } from '../constants/tw.js';

/** Lays buttons side by side, and stacks them when their labels do not fit. */
export function ButtonRow({ children }) {
  return (
    <View style={tw`flex-row flex-wrap gap-2.5`}>
      {Children.map(
        children,
        (button) => button && <View style={tw`grow min-w-2/5 max-w-full`}>{button}</View>,
      )}
    </View>
  );
}
