import { View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { findClass } from '../../functions/domain/standings.js';
import { formatOrdinal } from '../../functions/domain/text.js';
import { formatAway, formatRecord, formatSpokenMove } from '../../utils/standingsLabels.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { MoveIndicator } from './MoveIndicator.jsx';

// A four-digit ordinal in the large font overflows the tile on a 320-point screen.
const MAX_LARGE_POSITION = 999;

function PositionTile({ title, position, move, caption, onPress }) {
  const ordinal = position && formatOrdinal(position);
  const accessibleName = [title, ordinal, caption, formatSpokenMove(move)].filter(Boolean).join(', ');
  return (
    <Card
      accessible
      role={onPress ? 'button' : 'group'}
      aria-label={accessibleName}
      stripe={position ? 'green' : 'gray'}
      onPress={onPress}
      style={tw`flex-1 pl-4.5 pr-2`}
    >
      <AppText variant="caption" weight="semibold">
        {title}
      </AppText>
      <View style={tw`flex-row flex-wrap items-center gap-x-2`}>
        <AppText
          variant={position > MAX_LARGE_POSITION ? 'title' : 'figure'}
          maxFontSizeMultiplier={1.2}
          style={tw`text-green-900`}
        >
          {ordinal ?? '–'}
        </AppText>
        <MoveIndicator isTinted move={move} />
      </View>
      <AppText variant="caption">{caption}</AppText>
    </Card>
  );
}

function formatClassDetail(standings, entry) {
  if (!entry.classId) return 'Not placed';
  if (entry.away) return formatAway(entry.away);
  return `of ${standings.entries.filter(({ classId, away }) => classId === entry.classId && !away).length}`;
}

/** The overall and class positions of `entry`. `onPress` receives 'overall' or 'class'. */
export function PositionTiles({ standings, entry, onPress }) {
  return (
    <View style={tw`flex-row gap-3`}>
      <PositionTile
        title="Overall"
        position={entry.overallPos}
        move={entry.overallMove}
        caption={`of ${standings.entries.length} · ${entry.points} pts`}
        onPress={onPress && (() => onPress('overall'))}
      />
      <PositionTile
        title={findClass(standings, entry.classId)?.name ?? 'Class'}
        position={entry.classPos}
        move={entry.classMove}
        caption={`${formatClassDetail(standings, entry)} · ${formatRecord(entry)}`}
        onPress={onPress && (() => onPress('class'))}
      />
    </View>
  );
}
