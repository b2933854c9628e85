import { View } from 'react-native';
import { palette } from '../../constants/palette.js';
import { tw } from '../../constants/tw.js';
import { getNextServe, isMatchOver, PLAYERS } from '../../utils/guide/scoreboard.js';
import { formatPoints, PLAYER_NAMES } from '../../utils/guide/scoreCalls.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { Icon } from '../Icon.jsx';

// The columns have fixed widths, so their text scales less than the rest.
function ColumnText({ style, ...textProps }) {
  return <AppText maxFontSizeMultiplier={1.2} style={[tw`text-center`, style]} {...textProps} />;
}

function PlayerRow({ name, gameCounts, points, isServing }) {
  const description = [
    name,
    isServing && 'serving',
    `games ${gameCounts.join(' ')}`,
    points !== null && `points ${points}`,
  ];
  return (
    <View
      accessible
      role="group"
      aria-label={description.filter(Boolean).join(', ')}
      style={tw`flex-row items-center min-h-10`}
    >
      <View style={tw`flex-1 flex-row items-center gap-1.5`}>
        <AppText variant="strong" maxFontSizeMultiplier={1.4}>
          {name}
        </AppText>
        {isServing && <Icon name="tennisball" size={16} color={palette.green[700]} />}
      </View>
      {gameCounts.map((gameCount, setIndex) => (
        <ColumnText key={setIndex} variant="heading" style={tw`w-10`}>
          {gameCount}
        </ColumnText>
      ))}
      {points !== null && (
        <View style={tw`w-13 h-10 ml-2 justify-center rounded-lg bg-green-800`}>
          <ColumnText variant="title" tone="white">
            {points}
          </ColumnText>
        </View>
      )}
    </View>
  );
}

export function ScoreboardCard({ scoreboard, format }) {
  const isInPlay = !isMatchOver(scoreboard);
  const sets = isInPlay ? [...scoreboard.sets, scoreboard.games] : scoreboard.sets;
  const { server } = getNextServe(scoreboard, format);

  return (
    <Card style={tw`gap-1 py-2.5`}>
      <View aria-hidden style={tw`flex-row justify-end`}>
        {sets.map((_, setIndex) => (
          <ColumnText key={setIndex} variant="label" tone="muted" style={tw`w-10`}>
            Set {setIndex + 1}
          </ColumnText>
        ))}
        {isInPlay && (
          <ColumnText variant="label" tone="muted" style={tw`w-13 ml-2`}>
            Points
          </ColumnText>
        )}
      </View>
      {PLAYERS.map((player) => (
        <PlayerRow
          key={player}
          name={PLAYER_NAMES[player]}
          gameCounts={sets.map((set) => set[player])}
          points={isInPlay ? formatPoints(scoreboard, player, format) : null}
          isServing={isInPlay && player === server}
        />
      ))}
    </Card>
  );
}
