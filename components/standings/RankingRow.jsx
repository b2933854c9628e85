import { useWindowDimensions, View } from 'react-native';
import { palette } from '../../constants/palette.js';
import { tw } from '../../constants/tw.js';
import { formatOrdinal } from '../../functions/domain/text.js';
import {
  formatAway,
  formatRecord,
  formatSpokenMove,
  formatSpokenRecord,
} from '../../utils/standingsLabels.js';
import { AppText } from '../AppText.jsx';
import { Avatar } from '../Avatar.jsx';
import { Card } from '../Card.jsx';
import { Icon } from '../Icon.jsx';
import { Pill } from '../Pill.jsx';
import { Touchable } from '../Touchable.jsx';
import { MoveIndicator } from './MoveIndicator.jsx';

// Below this width per unit of font scale, a button or a pill beside the name leaves it too little room.
const MIN_INLINE_WIDTH = 360;

const formatAccessibleName = (entry, name, position, move) =>
  [
    position && formatOrdinal(position),
    name,
    `${entry.points} points`,
    formatSpokenRecord(entry),
    formatSpokenMove(move),
    entry.away && formatAway(entry.away),
  ]
    .filter(Boolean)
    .join(', ');

/** One player in a ranking. `position` is null for an away player; `action` and `footer` are optional. */
export function RankingRow({ entry, position, move, isViewer, action, footer, onPress }) {
  const { width, fontScale } = useWindowDimensions();
  const isInline = width / fontScale >= MIN_INLINE_WIDTH;
  const name = isViewer ? `${entry.displayName} · You` : entry.displayName;
  const awayPill = entry.away && <Pill tone="yellow" label={formatAway(entry.away)} />;

  return (
    <Card tone={isViewer ? 'selected' : 'white'} style={tw`p-0`}>
      <View style={tw.style(isInline && 'flex-row items-center')}>
        <Touchable
          aria-label={formatAccessibleName(entry, name, position, move)}
          onPress={() => onPress()}
          style={tw.style('flex-row items-center gap-2 min-h-14 py-2 pl-2 pr-3', isInline && 'flex-1')}
        >
          <View style={tw`min-w-8 items-center`}>
            <AppText variant="strong" weight="extrabold" maxFontSizeMultiplier={1.3} style={tw`tabular-nums`}>
              {position ?? '–'}
            </AppText>
            <MoveIndicator move={move} />
          </View>
          <Avatar name={entry.displayName} isViewer={isViewer} />
          <View style={tw`flex-1 ml-0.5`}>
            <AppText variant="strong">{name}</AppText>
            <AppText variant="caption">{`${entry.points} pts · ${formatRecord(entry)}`}</AppText>
            {!isInline && awayPill && <View style={tw`items-start mt-1`}>{awayPill}</View>}
          </View>
          {isInline && awayPill}
          {position === 1 && !action && !awayPill && <Icon name="trophy" color={palette.amber[700]} />}
        </Touchable>
        {action && (
          <View style={tw.style(isInline ? 'max-w-29 pr-2.5 py-2' : 'px-2.5 pb-2.5')}>{action}</View>
        )}
      </View>
      {footer && <View style={tw`mx-3 py-2.5 gap-2 border-t border-green-200`}>{footer}</View>}
    </Card>
  );
}
