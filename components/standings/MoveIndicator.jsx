import { View } from 'react-native';
import { palette } from '../../constants/palette.js';
import { tw } from '../../constants/tw.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';

/** The positions gained (positive `move`) or lost. The parent's accessible name includes it. */
export function MoveIndicator({ move, isTinted = false }) {
  if (move === 0) return null;
  const color = move > 0 ? palette.green[700] : palette.red[700];
  const tint = move > 0 ? 'bg-green-100' : 'bg-red-100';
  return (
    <View style={tw.style('flex-row items-center', isTinted && `rounded-full px-2 py-0.5 gap-0.5 ${tint}`)}>
      <Icon name={move > 0 ? 'caret-up' : 'caret-down'} size={13} color={color} />
      <AppText variant="label" weight="bold" maxFontSizeMultiplier={1.3} style={{ color }}>
        {Math.abs(move)}
      </AppText>
    </View>
  );
}
