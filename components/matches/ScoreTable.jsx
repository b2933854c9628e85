import { useWindowDimensions, View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { useMember } from '../../context/AccountContext.js';
import { AppText } from '../AppText.jsx';
import { Avatar } from '../Avatar.jsx';

export const SCORE_CELL_WIDTH = 48;

const CELL_GAP = 6;
// The page's and the card's padding, an avatar, and room for a name.
const MIN_WIDTH_FOR_AVATAR = 220;

/** One row per player and one column per set. `renderCell(rowIndex, setIndex)` returns a keyed element. */
export function ScoreTable({ playerIds, columnLabels, renderCell, getCaption }) {
  const { userId, getPlayerName } = useMember();
  const { width } = useWindowDimensions();
  const isWide = width - columnLabels.length * (SCORE_CELL_WIDTH + CELL_GAP) >= MIN_WIDTH_FOR_AVATAR;

  return (
    <View style={tw`gap-2`}>
      <View aria-hidden style={[tw`flex-row justify-end`, { gap: CELL_GAP }]}>
        {columnLabels.map((label) => (
          <AppText
            key={label}
            variant="caption"
            maxFontSizeMultiplier={1.3}
            style={[tw`text-center`, { width: SCORE_CELL_WIDTH }]}
          >
            {label}
          </AppText>
        ))}
      </View>
      {playerIds.map((playerId, rowIndex) => (
        <View key={playerId} style={[tw`flex-row items-center`, { gap: CELL_GAP }]}>
          <View style={tw`flex-1 flex-row items-center gap-2.5`}>
            {isWide && <Avatar name={getPlayerName(playerId)} size={36} isViewer={playerId === userId} />}
            <View style={tw`flex-1`}>
              <AppText variant={isWide ? 'strong' : 'caption'} weight="bold" tone="default">
                {getPlayerName(playerId)}
              </AppText>
              {Boolean(getCaption?.(playerId)) && <AppText variant="caption">{getCaption(playerId)}</AppText>}
            </View>
          </View>
          {columnLabels.map((_, setIndex) => renderCell(rowIndex, setIndex))}
        </View>
      ))}
    </View>
  );
}
