import { View } from 'react-native';
import { CARD_SHADOW } from '../constants/theme.js';
import { tw } from '../constants/tw.js';
import { Touchable } from './Touchable.jsx';

const TONE_CLASSES = {
  white: 'bg-white border-gray-100',
  green: 'bg-green-50 border-green-200',
  selected: 'bg-green-50 border-green-700',
  gray: 'bg-gray-100 border-gray-100',
};

const STRIPE_CLASSES = {
  green: 'bg-green-700',
  yellow: 'bg-yellow-500',
  red: 'bg-red-700',
  gray: 'bg-gray-400',
};

export function Card({ tone = 'white', stripe, onPress, style, children, ...viewProps }) {
  const cardStyle = [
    tw.style('rounded-xl border p-3.5 overflow-hidden', TONE_CLASSES[tone]),
    tone === 'white' && CARD_SHADOW,
    style,
  ];
  const Container = onPress ? Touchable : View;
  return (
    <Container style={cardStyle} onPress={onPress && (() => onPress())} {...viewProps}>
      {stripe && <View style={tw.style('absolute left-0 top-0 bottom-0 w-1', STRIPE_CLASSES[stripe])} />}
      {children}
    </Container>
  );
}
