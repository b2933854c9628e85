import { View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { getSide } from '../../functions/domain/matches.js';
import { formatScore } from '../../functions/domain/score.js';
import { AppText } from '../AppText.jsx';

/** `label`, then the score from the side of `playerId`. Separate texts keep a line from breaking inside a set. */
export function ScoreLine({ label, match, playerId, variant = 'strong', tone, style }) {
  const walkoverLabel = match.winnerId === playerId ? 'by walkover' : '(walkover)';
  const score = match.walkover ? walkoverLabel : formatScore(match, getSide(match, playerId));
  return (
    <View style={[tw`flex-row flex-wrap gap-x-1`, style]}>
      {[label, score].map((text) => (
        <AppText key={text} variant={variant} tone={tone} style={tw`max-w-full`}>
          {text}
        </AppText>
      ))}
    </View>
  );
}
