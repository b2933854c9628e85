import { memo } from 'react';
import { palette } from '../../constants/palette.js';
import { tw } from '../../constants/tw.js';
import { AppText } from '../AppText.jsx';
import { Icon } from '../Icon.jsx';
import { Touchable } from '../Touchable.jsx';
import { MAX_GRID_FONT_SCALE } from './useGridMetrics.js';

const APPEARANCES = {
  free: { word: 'Free', icon: 'add', color: palette.green[700], classes: 'bg-white border-green-200' },
  booked: {
    word: 'Booked',
    icon: 'lock-closed',
    color: palette.gray[600],
    classes: 'bg-gray-100 border-gray-200',
  },
  watching: {
    word: 'Watching',
    icon: 'notifications',
    color: palette.gray[600],
    classes: 'bg-gray-100 border-gray-400',
  },
  mine: {
    word: 'Mine',
    icon: 'checkmark-circle',
    color: palette.white,
    classes: 'bg-green-700 border-green-700',
  },
  blocked: {
    word: 'Blocked',
    icon: 'close-circle',
    color: palette.red[700],
    classes: 'bg-red-50 border-red-100',
  },
  past: {
    word: 'Past',
    icon: 'time-outline',
    color: palette.gray[500],
    classes: 'border-dashed border-gray-200',
  },
};

/** Takes only primitives and a stable `onSelect`, so that a live update re-renders just the changed cells. */
export const SlotCell = memo(function SlotCell({
  courtId,
  start,
  slotLabel,
  state,
  blockReason,
  height,
  onSelect,
}) {
  const { word, icon, color, classes } = APPEARANCES[state];
  const isBlocked = state === 'blocked';
  return (
    <Touchable
      aria-label={`${slotLabel}, ${isBlocked ? `${word}: ${blockReason}` : word}`}
      disabled={state === 'past'}
      onPress={() => onSelect({ courtId, start })}
      style={[tw.style('items-center justify-center rounded-lg border px-1', classes), { height }]}
    >
      <Icon name={icon} size={16} color={color} />
      <AppText
        variant="label"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}
        style={{ color }}
      >
        {isBlocked ? blockReason : word}
      </AppText>
    </Touchable>
  );
});
