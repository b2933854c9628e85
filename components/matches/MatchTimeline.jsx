import { View } from 'react-native';
import { tw } from '../../constants/tw.js';
import { useMember } from '../../context/AccountContext.js';
import { formatDateTime } from '../../functions/domain/timeLabels.js';
import { AppText } from '../AppText.jsx';
import { Card } from '../Card.jsx';
import { Icon } from '../Icon.jsx';

const RULING_VERBS = { confirmed: 'Confirmed', corrected: 'Corrected', voided: 'Voided' };

function listEvents({ postedBy, postedAt, dispute, ruling }, getName) {
  const postTitle = postedBy ? `Posted by ${getName(postedBy)}` : 'Awarded when the opponent left the arena';
  return [
    { icon: 'create-outline', title: postTitle, timestamp: postedAt },
    dispute && {
      icon: 'flag-outline',
      title: `Disputed by ${getName(dispute.userId)}`,
      timestamp: dispute.openedAt,
      quote: dispute.reason,
    },
    ruling && {
      icon: 'shield-checkmark-outline',
      title: `${RULING_VERBS[ruling.decision]} by ${getName(ruling.organizerId)}, as organizer`,
      timestamp: ruling.decidedAt,
    },
  ].filter(Boolean);
}

/** Who posted, disputed and ruled on `match`. */
export function MatchTimeline({ match }) {
  const { userId, getPlayerName, timezone } = useMember();
  const events = listEvents(match, (actorId) => (actorId === userId ? 'you' : getPlayerName(actorId)));
  return (
    <Card style={tw`gap-3`}>
      {events.map(({ icon, title, timestamp, quote }) => (
        <View key={icon} style={tw`flex-row gap-2.5`}>
          <Icon name={icon} />
          <View style={tw`flex-1`}>
            <AppText weight="semibold">{title}</AppText>
            {Boolean(quote) && <AppText>“{quote}”</AppText>}
            <AppText variant="caption">{formatDateTime(timestamp, timezone)}</AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}
