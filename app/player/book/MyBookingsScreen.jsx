import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { BookingRow } from '../../../components/booking/BookingRow.jsx';
import { Button } from '../../../components/Button.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { Page } from '../../../components/Page.jsx';
import { PageList } from '../../../components/PageList.jsx';
import { Section } from '../../../components/Section.jsx';
import { tw } from '../../../constants/tw.js';
import { useMember } from '../../../context/AccountContext.js';
import { MAX_HELD_BOOKING_COUNT } from '../../../functions/domain/allowance.js';
import { getOpponentId } from '../../../functions/domain/matches.js';
import { getSlotId, hasEnded, hasStarted, SLOT_DURATION_MS } from '../../../functions/domain/slots.js';
import { useBookingHistory, useOwnBookings } from '../../../hooks/booking/useBookings.js';
import { useOpenChallenges } from '../../../hooks/matches/useChallenges.js';
import { useNow } from '../../../hooks/useNow.js';
import { BookedSlotSheet } from './BookedSlotSheet.jsx';
import { OwnBookingSheet } from './OwnBookingSheet.jsx';

function HistoryRow({ booking, now }) {
  if (booking.status === 'active')
    return <BookingRow booking={booking} now={now} icon={null} stripe="green" />;
  return (
    <BookingRow
      booking={booking}
      now={now}
      icon={null}
      stripe={booking.cancelReason ? 'red' : 'gray'}
      note={booking.cancelReason ? `Cancelled by the arena: ${booking.cancelReason}` : 'Cancelled'}
    />
  );
}

function UpcomingRow({ booking, now, onPress }) {
  const { userId, getPlayerName } = useMember();
  const challenge = useOpenChallenges().data?.find(({ id }) => id === booking.challengeId);
  const notes = [
    hasStarted(booking, now) && 'on now',
    challenge && `challenge with ${getPlayerName(getOpponentId(challenge, userId))}`,
  ];
  return (
    <BookingRow booking={booking} now={now} note={notes.filter(Boolean).join(' · ')} onPress={onPress} />
  );
}

const toWatchedCell = (watch) => ({ ...watch, end: watch.start + SLOT_DURATION_MS, state: 'watching' });

export function MyBookingsScreen({ navigation }) {
  const { arena } = useMember();
  const now = useNow();
  const ownQuery = useOwnBookings();
  const historyQuery = useBookingHistory();
  const [selectedBooking, setSelectedBooking] = useState(null);
  const [watchedCell, setWatchedCell] = useState(null);
  const queries = [ownQuery, historyQuery];
  const openBookTab = () => navigation.popTo('Tabs', { screen: 'Book' });

  function renderCurrentSections({ upcomingBookings, heldBookings, watches }) {
    return (
      <View style={tw`gap-3 pb-2.5`}>
        {upcomingBookings.length === 0 ? (
          <EmptyState
            icon="calendar-outline"
            title="No upcoming bookings"
            message={`You can hold ${MAX_HELD_BOOKING_COUNT} at a time.`}
            actionLabel="Book a court"
            onAction={openBookTab}
          />
        ) : (
          <Section title="Upcoming">
            {upcomingBookings.map((booking) => (
              <UpcomingRow
                key={booking.id}
                booking={booking}
                now={now}
                onPress={() => setSelectedBooking(booking)}
              />
            ))}
            {heldBookings.length < MAX_HELD_BOOKING_COUNT && (
              <Button variant="secondary" label="Book a court" onPress={openBookTab} />
            )}
          </Section>
        )}
        {watches.length > 0 && (
          <Section title="Watching">
            {watches.map(toWatchedCell).map((cell) => (
              <BookingRow
                key={getSlotId(cell)}
                booking={cell}
                now={now}
                icon="notifications"
                onPress={() => setWatchedCell(cell)}
              />
            ))}
          </Section>
        )}
        <Section title="Past and cancelled" />
      </View>
    );
  }

  return (
    <Page eyebrow={arena.name} title="My" accent="bookings" queries={queries} isScrollable={false}>
      <PageList
        queries={queries}
        pagedQuery={historyQuery}
        data={
          (ownQuery.data &&
            historyQuery.data?.filter(
              (booking) => booking.status === 'cancelled' || hasEnded(booking, now),
            )) ??
          []
        }
        renderItem={({ item }) => <HistoryRow booking={item} now={now} />}
        ListHeaderComponent={ownQuery.data && renderCurrentSections(ownQuery.data)}
        emptyState={<AppText tone="muted">Bookings appear here once they’re over.</AppText>}
      />
      {selectedBooking && (
        <OwnBookingSheet booking={selectedBooking} onClose={() => setSelectedBooking(null)} />
      )}
      {watchedCell && <BookedSlotSheet cell={watchedCell} onClose={() => setWatchedCell(null)} />}
    </Page>
  );
}
