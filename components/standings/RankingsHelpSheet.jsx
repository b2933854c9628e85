import { View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { MAX_AWAY_DAY_COUNT } from '../../functions/domain/away.js';
import {
  LOSS_POINTS,
  TOURNAMENT_ROUND_POINTS,
  WALKOVER_WIN_POINTS,
  WIN_POINTS,
} from '../../functions/domain/points.js';
import { AppText } from '../AppText.jsx';
import { BottomSheet } from '../BottomSheet.jsx';
import { Button } from '../Button.jsx';
import { Section } from '../Section.jsx';

const POINTS_ROWS = [
  ['Win', WIN_POINTS],
  ['Loss', LOSS_POINTS],
  ['Win by walkover', WALKOVER_WIN_POINTS],
  ['Each tournament round won', `+${TOURNAMENT_ROUND_POINTS}`],
];

export function RankingsHelpSheet({ onClose }) {
  return (
    <BottomSheet title="How rankings work" onClose={onClose}>
      <Section title="Overall follows points">
        <View style={tw`bg-gray-50 rounded-xl p-3.5 gap-1.5`}>
          {POINTS_ROWS.map(([label, points]) => (
            <View key={label} accessible style={tw`flex-row gap-3`}>
              <AppText style={tw`flex-1`}>{label}</AppText>
              <AppText weight="bold">{`${points} pts`}</AppText>
            </View>
          ))}
        </View>
        <AppText tone="secondary">
          Ties go to more wins, then fewer losses, then whoever joined first.
        </AppText>
      </Section>
      <Section title="Your class is a ladder">
        <AppText tone="secondary">
          Challenge the player directly above you. Win, and you swap places. Points don’t move the ladder, so
          someone with fewer points can be above you.
        </AppText>
        <AppText tone="secondary">
          Away players are skipped, and keep their place for up to {MAX_AWAY_DAY_COUNT} days a season. Arrows
          show each player’s last move.
        </AppText>
      </Section>
      <Button label="Got it" onPress={onClose} />
    </BottomSheet>
  );
}
