import { View } from 'react-native';
import { Rect, Svg } from 'react-native-svg';
import { tw } from '../../../../constants/tw.js';
import { COLORS } from './colors.js';

// A figure's width on a 320-point screen, so one canvas unit is never smaller than one point.
export const CANVAS_WIDTH = 280;

export function Canvas({ height, description, children }) {
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={[tw`w-full max-w-120 self-center`, { aspectRatio: CANVAS_WIDTH / height }]}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${CANVAS_WIDTH} ${height}`}>
        <Rect width={CANVAS_WIDTH} height={height} rx={10} fill={COLORS.background} />
        {children}
      </Svg>
    </View>
  );
}
