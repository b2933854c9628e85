import { View } from 'react-native';
import { palette } from '../../constants/palette.js';
import { tw } from '../../constants/tw.js';
import { useMember } from '../../context/AccountContext.js';
import { getOpponentId } from '../../functions/domain/matches.js';
import { formatDateTime } from '../../functions/domain/timeLabels.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { Icon } from '../Icon.jsx';
import { ScoreLine } from './ScoreLine.jsx';

export function DisputeCard({ match, onPress }) {
  const { getPlayerName, timezone } = useMember();
  const { winnerId, dispute } = match;
  const label = `${getPlayerName(winnerId)} beat ${getPlayerName(getOpponentId(match, winnerId))}`;
  return (
    <Card stripe="red" onPress={onPress} style={tw`flex-row items-center gap-2`}>
      <View style={tw`flex-1 gap-1`}>
        <ScoreLine label={label} match={match} playerId={winnerId} />
        {Boolean(dispute.reason) && <AppText>“{dispute.reason}”</AppText>}
        <AppText variant="caption">
          {getPlayerName(dispute.userId)} · {formatDateTime(dispute.openedAt, timezone)}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color={palette.gray[500]} />
    </Card>
  );
}
