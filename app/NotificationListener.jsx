import { useNavigation } from '@react-navigation/native';
import { useToast } from '../context/ToastContext.js';
import { getNotificationTopic } from '../functions/domain/notifications.js';
import { useNotices } from '../hooks/notifications/useNotices.js';

// A topic → the arguments of `navigation.navigate` for a message's params.
const DESTINATIONS = {
  challenges: ({ challengeId }) => ['ChallengeDetail', { challengeId }],
  results: ({ matchId }) => ['MatchDetail', { matchId }],
  disputes: ({ matchId }) => ['MatchDetail', { matchId }],
  bookings: () => ['MyBookings'],
  watches: ({ date, courtId, start }) => [
    'Tabs',
    { screen: 'Book', params: { date, courtId, start: String(start) } },
    { pop: true },
  ],
};

/** Shows each notice as a toast that opens its screen. Mount it inside the navigation container. */
export function NotificationListener() {
  const navigation = useNavigation();
  const showToast = useToast();

  useNotices(({ type, params }, { title, body }) => {
    const destination = DESTINATIONS[getNotificationTopic(type)](params);
    showToast(`${title}. ${body}`, { label: 'Open', onPress: () => navigation.navigate(...destination) });
  });
  return null;
}
