import { View } from 'react-native';
import { tw } from '../constants/tw.js';
import { AppText } from './AppText.jsx';
import { Button } from './Button.jsx';
import { Icon } from './Icon.jsx';

export function EmptyState({ icon, title, message, actionLabel, onAction }) {
  return (
    <View style={tw`items-center px-4 py-8 gap-2`}>
      <View style={tw`w-20 h-20 rounded-full bg-green-100 items-center justify-center mb-2`}>
        <Icon name={icon} size={36} />
      </View>
      <AppText variant="heading" style={tw`text-center`}>
        {title}
      </AppText>
      <AppText tone="muted" style={tw`text-center`}>
        {message}
      </AppText>
      {onAction && <Button label={actionLabel} onPress={onAction} style={tw`mt-3 px-6`} />}
    </View>
  );
}
