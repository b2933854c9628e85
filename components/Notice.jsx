import { View } from 'react-native';
import { palette } from '../constants/palette.js';
import { tw } from '../constants/tw.js';
import { AppText } from './AppText.jsx';
import { Icon } from './Icon.jsx';
import { useErrorAnnouncement } from './useErrorAnnouncement.js';

const TONES = {
  info: { background: 'bg-gray-100', color: palette.gray[600], icon: 'information-circle' },
  success: { background: 'bg-green-100', color: palette.green[800], icon: 'checkmark-circle' },
  warning: { background: 'bg-yellow-100', color: palette.yellow[800], icon: 'warning' },
  error: { background: 'bg-red-50', color: palette.red[700], icon: 'alert-circle' },
};

export function Notice({ message, tone = 'info', icon, style }) {
  const { background, color, icon: toneIcon } = TONES[tone];
  useErrorAnnouncement(tone === 'error' ? message : null);
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      style={[tw.style('flex-row gap-2 rounded-xl px-3 py-2.5', background), style]}
    >
      <Icon name={icon ?? toneIcon} size={18} color={color} style={tw`mt-px`} />
      <AppText style={[tw`flex-1`, { color }]}>{message}</AppText>
    </View>
  );
}
