import { View } from 'react-native';
import { palette } from '../../constants/palette.js';
import { tw } from '../../constants/tw.js';
import { useMember } from '../../context/AccountContext.js';
import { formatRoundName } from '../../utils/tournamentLabels.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { Icon } from '../Icon.jsx';
import { FixtureCell } from './FixtureCell.jsx';

// Each column starts with a gutter for its connectors. It equals the page padding, so a snapped column
// lines up with the rest of the page.
function Column({ title, width, height, children }) {
  return (
    <View style={{ width }}>
      <AppText role="heading" aria-level={3} variant="eyebrow" tone="green" style={tw`pl-5 pb-1`}>
        {title}
      </AppText>
      <View style={[tw`overflow-hidden`, { height }]}>{children}</View>
    </View>
  );
}

/** Joins the centres of the two fixtures in the previous round, which lie at 25% and 75% of its height. */
function Connector() {
  return (
    <>
      <View
        style={tw`absolute left-0 top-1/4 bottom-1/4 w-2.5 border-t-2 border-b-2 border-r-2 rounded-r-md border-gray-300`}
      />
      <View style={tw`self-end w-2.5 h-0.5 bg-gray-300`} />
    </>
  );
}

export function RoundColumn({ tournament, round, width, height, slotHeight, getPressHandler }) {
  const roundName = formatRoundName(tournament.drawSize, round);
  return (
    <Column title={roundName} width={width} height={height}>
      {tournament.fixtures
        .filter((fixture) => fixture.round === round)
        .map((fixture) => (
          <View key={fixture.slot} style={[tw`grow flex-row`, { minHeight: slotHeight }]}>
            <View style={tw`w-5 justify-center`}>{round > 1 && <Connector />}</View>
            <View style={[tw`flex-1 self-center py-1.5`, { height: slotHeight }]}>
              <FixtureCell
                tournament={tournament}
                fixture={fixture}
                roundName={roundName}
                onPress={getPressHandler(fixture)}
              />
            </View>
          </View>
        ))}
    </Column>
  );
}

export function ChampionColumn({ tournament: { championId, status }, width, height }) {
  const { getPlayerName } = useMember();
  const placeholder = status === 'cancelled' ? 'No champion' : 'To be decided';
  return (
    <Column title="Champion" width={width} height={height}>
      <View style={tw`flex-1 flex-row items-center`}>
        <View style={tw`w-5 h-0.5 bg-gray-300`} />
        <Card tone={championId ? 'green' : 'white'} style={tw`flex-1 flex-row items-center gap-2.5`}>
          <Icon name="trophy" size={26} color={championId ? palette.amber[700] : palette.gray[400]} />
          <AppText variant="strong" tone={championId ? 'green' : 'muted'} style={tw`flex-1`}>
            {championId ? getPlayerName(championId) : placeholder}
          </AppText>
        </Card>
      </View>
    </Column>
  );
}
