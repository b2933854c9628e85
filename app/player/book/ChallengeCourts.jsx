import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { AppText } from '../../../components/AppText.jsx';
import { BookingRow } from '../../../components/booking/BookingRow.jsx';
import { Button } from '../../../components/Button.jsx';
import { CommandButton } from '../../../components/CommandButton.jsx';
import { CommandFeedback } from '../../../components/CommandFeedback.jsx';
import { Section } from '../../../components/Section.jsx';
import { useMember } from '../../../context/AccountContext.js';
import { getLinkRefusalReason } from '../../../functions/domain/bookingLinks.js';
import { compareByStart } from '../../../functions/domain/slots.js';
import { getFirstName } from '../../../functions/domain/text.js';
import { useOwnBookings } from '../../../hooks/booking/useBookings.js';
import { useCommand } from '../../../hooks/useCommand.js';
import { useNow } from '../../../hooks/useNow.js';
import { formatSlot } from '../../../utils/bookingLabels.js';
import { OwnBookingSheet } from './OwnBookingSheet.jsx';

/** The section of an accepted challenge where its two players see, link and make its bookings. */
export function ChallengeCourts({ challenge }) {
  const navigation = useNavigation();
  const { userId, timezone, getPlayerName } = useMember();
  const now = useNow();
  const upcomingBookings = useOwnBookings().data?.upcomingBookings ?? [];
  const linkBooking = useCommand('booking.link');
  const [selectedBooking, setSelectedBooking] = useState(null);

  const links = Object.entries(challenge.bookings)
    .map(([ownerId, link]) => ({ ...link, ownerId }))
    .sort(compareByStart);
  const linkedBooking = upcomingBookings.find(({ challengeId }) => challengeId === challenge.id);
  const linkableBookings = upcomingBookings.filter(
    (slot) => !getLinkRefusalReason({ challenge, userId, slot }, now),
  );

  return (
    <Section title="Court">
      {links.length === 0 && <AppText tone="muted">No court is booked for this match yet.</AppText>}
      {links.map(({ ownerId, ...link }) => (
        <BookingRow
          key={ownerId}
          booking={link}
          now={now}
          note={`booked by ${ownerId === userId ? 'you' : getFirstName(getPlayerName(ownerId))}`}
          onPress={link.bookingId === linkedBooking?.id ? () => setSelectedBooking(linkedBooking) : undefined}
        />
      ))}
      {linkableBookings.map((booking) => (
        <BookingRow
          key={booking.id}
          booking={booking}
          now={now}
          tone="gray"
          icon={null}
          note={booking.challengeId ? 'yours, for another challenge' : 'yours, not linked'}
          action={
            <CommandButton
              isCompact
              variant="secondary"
              command={linkBooking}
              label="Link"
              aria-label={`Link ${formatSlot(booking, timezone, now)}`}
              onPress={() => linkBooking.mutate({ bookingId: booking.id, challengeId: challenge.id })}
            />
          }
        />
      ))}
      {linkBooking.isError && <CommandFeedback commands={[linkBooking]} />}
      {challenge.playerIds.includes(userId) && !linkedBooking && (
        <Button
          variant="secondary"
          icon="calendar-outline"
          label={links.length ? 'Book another hour' : 'Book a court'}
          onPress={() => navigation.popTo('Tabs', { screen: 'Book', params: { challengeId: challenge.id } })}
        />
      )}
      {selectedBooking && (
        <OwnBookingSheet booking={selectedBooking} onClose={() => setSelectedBooking(null)} />
      )}
    </Section>
  );
}
