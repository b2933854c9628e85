import { View } from 'react-native';
import { tw } from '../constants/tw.js';
import { AppText } from './AppText.jsx';

export function Section({ title, action, children }) {
  return (
    <View style={tw`gap-2.5 mt-1.5`}>
      <View style={tw`flex-row items-center gap-2`}>
        <View style={tw`w-1 h-4.5 rounded-full bg-green-700`} />
        <AppText role="heading" aria-level={2} variant="heading" style={tw`flex-1`}>
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </View>
  );
}
