import { useState } from 'react';
import { AppText } from '../../../components/AppText.jsx';
import { SlotSummary } from '../../../components/booking/SlotSummary.jsx';
import { BottomSheet } from '../../../components/BottomSheet.jsx';
import { Button } from '../../../components/Button.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { QueryView } from '../../../components/QueryView.jsx';
import { Summary } from '../../../components/Summary.jsx';
import { useMember } from '../../../context/AccountContext.js';
import { MAX_WATCH_COUNT } from '../../../functions/domain/allowance.js';
import { getCourtName } from '../../../functions/domain/schedule.js';
import { useSlotBooking } from '../../../hooks/booking/useBookings.js';
import { OrganizerCancelSheet } from '../../organizer/OrganizerCancelSheet.jsx';
import { BlockSlotButton } from './BlockSlotButton.jsx';
import { WatchButton } from './WatchButton.jsx';

/** A slot that another member holds. Only an organizer sees who. */
export function BookedSlotSheet({ cell, hasComeFree = false, onBook, onClose }) {
  const { arena, isOrganizer, getPlayerName } = useMember();
  const bookingQuery = useSlotBooking(cell);
  const [bookingToCancel, setBookingToCancel] = useState(null);
  const courtName = getCourtName(arena, cell.courtId);
  const isWatching = cell.state === 'watching';

  function renderOwner() {
    const booking = bookingQuery.data;
    if (!booking) return <Notice message="This booking has just been cancelled." />;
    return (
      <>
        <Summary rows={[{ icon: 'person-outline', text: getPlayerName(booking.userId) }]} />
        <Button
          variant="dangerSecondary"
          label="Cancel their booking"
          onPress={() => setBookingToCancel(booking)}
        />
      </>
    );
  }

  if (bookingToCancel) return <OrganizerCancelSheet booking={bookingToCancel} onClose={onClose} />;
  if (hasComeFree) {
    return (
      <BottomSheet title={`${courtName} has come free`} onClose={onClose}>
        <SlotSummary slot={cell} />
        <Button label="Continue to book" onPress={onBook} />
      </BottomSheet>
    );
  }
  return (
    <BottomSheet title={`${courtName} is booked`} onClose={onClose}>
      <SlotSummary slot={cell} />
      {isOrganizer && (
        <QueryView queries={[bookingQuery]} skeletonRowCount={1}>
          {renderOwner}
        </QueryView>
      )}
      <AppText variant="caption">
        {isWatching
          ? 'We’ll tell you if it comes free. Whoever books first gets it.'
          : `Watch it to be told if it comes free. You can watch up to ${MAX_WATCH_COUNT} slots.`}
      </AppText>
      <BlockSlotButton slot={cell} onLeave={onClose} />
      <WatchButton
        slot={cell}
        isWatching={isWatching}
        variant={isWatching ? 'secondary' : 'primary'}
        onDone={onClose}
      />
    </BottomSheet>
  );
}
