import { useNavigation } from '@react-navigation/native';
import { BookingRow } from '../../../components/booking/BookingRow.jsx';
import { ListRow } from '../../../components/ListRow.jsx';
import { Section } from '../../../components/Section.jsx';
import { MAX_HELD_BOOKING_COUNT } from '../../../functions/domain/allowance.js';

export function UpcomingSection({ agendaItems, bookings, now }) {
  const navigation = useNavigation();
  const [nextBooking] = bookings.upcomingBookings;
  const fixtureItems = agendaItems.filter(({ kind }) => kind === 'fixture');

  return (
    <Section title="Coming up">
      {nextBooking ? (
        <BookingRow
          booking={nextBooking}
          now={now}
          note={`${bookings.heldBookings.length} of ${MAX_HELD_BOOKING_COUNT} bookings held`}
          onPress={() => navigation.navigate('MyBookings')}
        />
      ) : (
        <ListRow
          icon="calendar"
          title="No court booked"
          subtitle="See what’s free"
          onPress={() => navigation.navigate('Book')}
        />
      )}
      {fixtureItems.map(({ id, title, subtitle, tournamentId }) => (
        <ListRow
          key={id}
          icon="trophy"
          title={title}
          subtitle={subtitle}
          onPress={() => navigation.navigate('TournamentDetail', { tournamentId })}
        />
      ))}
    </Section>
  );
}
