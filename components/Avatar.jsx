import { View } from 'react-native';
import { tw } from '../constants/tw.js';
import { AppText } from './AppText.jsx';

function getInitials(name) {
  const [firstWord, ...otherWords] = name.split(' ');
  return [firstWord, ...otherWords.slice(-1)]
    .map((word) => [...word][0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 38, isViewer = false }) {
  const fontSize = Math.max(12, Math.round(size / 3));
  return (
    <View
      aria-hidden
      style={[
        tw.style('rounded-full items-center justify-center', isViewer ? 'bg-green-700' : 'bg-green-100'),
        { width: size, height: size },
      ]}
    >
      <AppText
        allowFontScaling={false}
        weight="bold"
        tone={isViewer ? 'white' : 'green'}
        style={{ fontSize, lineHeight: fontSize + 6 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}
