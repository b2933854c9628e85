import { View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { useMember } from '../../context/AccountContext.js';
import { getOpponentId } from '../../functions/domain/matches.js';
import { getFirstName } from '../../functions/domain/text.js';
import { formatLadderMove } from '../../utils/matchLabels.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { Icon } from '../Icon.jsx';
import { Pill } from '../Pill.jsx';
import { ScoreLine } from './ScoreLine.jsx';

function EffectRow({ name, effect }) {
  const moveLabel = formatLadderMove(effect);
  return (
    <View style={tw`flex-row items-center gap-2`}>
      <AppText style={tw`flex-1`}>{name}</AppText>
      <AppText weight="bold">{effect.points > 0 ? `+${effect.points} pts` : '0 pts'}</AppText>
      {moveLabel && (
        <Pill label={moveLabel} tone={effect.toClassPos < effect.fromClassPos ? 'green' : 'gray'} />
      )}
    </View>
  );
}

/** The winner of `match`, and each player's points and ladder move from `effects`. */
export function EffectsCard({ match, effects, isPreview = false }) {
  const { userId, getPlayerName } = useMember();
  const { winnerId } = match;
  const winnerName = winnerId === userId ? 'You' : getFirstName(getPlayerName(winnerId));
  const presentVerb = winnerId === userId ? 'win' : 'wins';
  const winnerLabel = `${winnerName} ${isPreview ? presentVerb : 'won'}`;

  return (
    <Card tone="green" aria-live="polite" style={tw`gap-1.5`}>
      <View style={tw`flex-row gap-2 mb-1`}>
        <Icon name="trophy" style={tw`mt-0.5`} />
        <ScoreLine
          label={winnerLabel}
          match={match}
          playerId={winnerId}
          variant="heading"
          tone="green"
          style={tw`flex-1`}
        />
      </View>
      {[winnerId, getOpponentId(match, winnerId)].map((playerId) => (
        <EffectRow
          key={playerId}
          name={playerId === userId ? 'You' : getPlayerName(playerId)}
          effect={effects[playerId]}
        />
      ))}
    </Card>
  );
}
