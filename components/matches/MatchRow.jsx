import { View } from 'react-native';
import { palette } from '../../constants/palette.js';
import { tw } from '../../constants/tw.js';
import { useMember } from '../../context/AccountContext.js';
import { getOpponentId, isMatchCounted } from '../../functions/domain/matches.js';
import { getLocalDate } from '../../functions/domain/time.js';
import { formatDateWithYear } from '../../functions/domain/timeLabels.js';
import {
  formatLadderMove,
  getOutcomeLabels,
  MATCH_STATUS_PILLS,
  MATCH_TYPE_LABELS,
} from '../../utils/matchLabels.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { Icon } from '../Icon.jsx';
import { Pill } from '../Pill.jsx';
import { ScoreLine } from './ScoreLine.jsx';

const formatEffect = (effect) =>
  [effect.points > 0 ? `+${effect.points} points` : 'No points', formatLadderMove(effect)]
    .filter(Boolean)
    .join(' · ');

/** A match that has a result, from the side of its player `playerId`. */
export function MatchRow({ match, playerId, onPress }) {
  const { getPlayerName, timezone } = useMember();
  const opponentName = getPlayerName(getOpponentId(match, playerId));
  const { badge, verb } = getOutcomeLabels(match, playerId);
  const isCounted = isMatchCounted(match);
  const isHighlighted = match.winnerId === playerId && isCounted;

  return (
    <Card onPress={onPress} style={tw`flex-row items-center gap-3 py-3`}>
      <View
        aria-hidden
        style={tw.style(
          'w-10 h-10 rounded-lg items-center justify-center',
          isHighlighted ? 'bg-green-100' : 'bg-gray-100',
        )}
      >
        <AppText variant="strong" allowFontScaling={false} tone={isHighlighted ? 'green' : 'secondary'}>
          {badge}
        </AppText>
      </View>
      <View style={tw`flex-1`}>
        <ScoreLine label={`${verb} ${opponentName}`} match={match} playerId={playerId} />
        {isCounted && <AppText variant="caption">{formatEffect(match.effects[playerId])}</AppText>}
        <AppText variant="caption">
          {MATCH_TYPE_LABELS[match.type]} · {formatDateWithYear(getLocalDate(match.postedAt, timezone))}
        </AppText>
        {!isCounted && <Pill {...MATCH_STATUS_PILLS[match.status]} style={tw`self-start mt-1`} />}
      </View>
      <Icon name="chevron-forward" size={18} color={palette.gray[500]} />
    </Card>
  );
}
