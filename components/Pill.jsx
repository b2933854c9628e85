import { View } from 'react-native';
import { tw } from '../constants/tw.js';
import { AppText } from './AppText.jsx';

const TONES = {
  green: { background: 'bg-green-100', textTone: 'green' },
  yellow: { background: 'bg-yellow-100', textTone: 'warning' },
  red: { background: 'bg-red-100', textTone: 'error' },
  gray: { background: 'bg-gray-100', textTone: 'secondary' },
};

export function Pill({ label, tone = 'green', style }) {
  const { background, textTone } = TONES[tone];
  return (
    <View style={[tw.style('rounded-full px-2.5 py-1', background), style]}>
      <AppText variant="label" weight="bold" tone={textTone} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </View>
  );
}
