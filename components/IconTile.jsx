import { View } from 'react-native';
import { tw } from '../constants/tw.js';
import { Icon } from './Icon.jsx';

export function IconTile({ icon }) {
  return (
    <View style={tw`w-10 h-10 rounded-lg bg-green-100 items-center justify-center`}>
      <Icon name={icon} />
    </View>
  );
}
