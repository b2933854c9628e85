import { useState } from 'react';
import { BookingRow } from '../../../components/booking/BookingRow.jsx';
import { CancelBookingSheet } from '../../../components/booking/CancelBookingSheet.jsx';
import { BottomSheet } from '../../../components/BottomSheet.jsx';
import { Button } from '../../../components/Button.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { useMember } from '../../../context/AccountContext.js';
import { describeRefusal } from '../../../functions/domain/refusals/index.js';
import { getCourtName } from '../../../functions/domain/schedule.js';
import { useCancelBooking } from '../../../hooks/booking/useCancelBooking.js';
import { useNow } from '../../../hooks/useNow.js';
import { formatSlot } from '../../../utils/bookingLabels.js';
import { BlockSlotButton } from './BlockSlotButton.jsx';

/** Offers to cancel one of the held `bookings`, so that the user can book `slot`. */
export function BookingLimitSheet({ slot, bookings, onSelectBooking, onClose }) {
  const { arena, timezone } = useMember();
  const now = useNow();
  const [selectedBooking, setSelectedBooking] = useState(null);
  const clearSelection = () => setSelectedBooking(null);
  const cancelBooking = useCancelBooking({ onSuccess: clearSelection });

  function selectBooking(booking) {
    setSelectedBooking(booking);
    onSelectBooking();
  }

  if (selectedBooking) {
    return <CancelBookingSheet booking={selectedBooking} command={cancelBooking} onClose={clearSelection} />;
  }
  return (
    <BottomSheet title="Booking limit reached" onClose={onClose}>
      <Notice tone="warning" message={describeRefusal({ reason: 'booking-limit' })} />
      {bookings.map((booking) => (
        <BookingRow
          key={booking.id}
          booking={booking}
          now={now}
          icon={null}
          action={
            <Button
              isCompact
              variant="dangerSecondary"
              label="Cancel"
              aria-label={`Cancel ${getCourtName(arena, booking.courtId)}, ${formatSlot(booking, timezone, now)}`}
              onPress={() => selectBooking(booking)}
            />
          }
        />
      ))}
      <BlockSlotButton slot={slot} onLeave={onClose} />
      <Button variant="secondary" label="Keep my bookings" onPress={onClose} />
    </BottomSheet>
  );
}
