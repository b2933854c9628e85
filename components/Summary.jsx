import { View } from 'react-native';
import { tw } from '../constants/tw.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';

/** The gray list of facts in a confirmation. `rows` is `[{ icon, text }]`. */
export function Summary({ rows }) {
  return (
    <View style={tw`bg-gray-50 rounded-xl p-3.5 gap-3`}>
      {rows.map(({ icon, text }, index) => (
        <View key={index} style={tw`flex-row gap-2.5`}>
          <Icon name={icon} />
          <AppText variant="strong" weight="semibold" style={tw`flex-1`}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
}
