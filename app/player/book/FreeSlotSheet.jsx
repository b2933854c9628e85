import { useState } from 'react';
import { AppText } from '../../../components/AppText.jsx';
import { ChallengeLinkField } from '../../../components/booking/ChallengeLinkField.jsx';
import { SlotSummary } from '../../../components/booking/SlotSummary.jsx';
import { ConfirmSheet } from '../../../components/ConfirmSheet.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { useMember } from '../../../context/AccountContext.js';
import { useToast } from '../../../context/ToastContext.js';
import { MAX_HELD_BOOKING_COUNT } from '../../../functions/domain/allowance.js';
import { SURFACE_LABELS } from '../../../functions/domain/arenas.js';
import { findCell } from '../../../functions/domain/availability.js';
import { getCourtName } from '../../../functions/domain/schedule.js';
import { isSameSlot } from '../../../functions/domain/slots.js';
import { formatOrdinal } from '../../../functions/domain/text.js';
import { formatDateTime, formatTime } from '../../../functions/domain/timeLabels.js';
import { useOwnBookings } from '../../../hooks/booking/useBookings.js';
import { useLinkableChallenges } from '../../../hooks/booking/useLinkableChallenges.js';
import { useChallenge } from '../../../hooks/matches/useChallenges.js';
import { useCommand } from '../../../hooks/useCommand.js';
import { BlockSlotButton } from './BlockSlotButton.jsx';
import { BookingLimitSheet } from './BookingLimitSheet.jsx';
import { SlotTakenSheet } from './SlotTakenSheet.jsx';

/** Confirms a booking of `cell`, or of another court at its time if another member is faster. */
export function FreeSlotSheet({ cell, rows, initialChallengeId = null, onClose }) {
  const { arena, timezone } = useMember();
  const showToast = useToast();
  const [courtId, setCourtId] = useState(cell.courtId);
  const [selectedChallengeId, setSelectedChallengeId] = useState(initialChallengeId);
  const { data: initialChallenge } = useChallenge(initialChallengeId);
  const challenges = useLinkableChallenges(cell);
  const { data: ownBookings } = useOwnBookings();
  const createBooking = useCommand('createBooking', {
    onSuccess(booking) {
      showToast(
        `Booked ${getCourtName(arena, booking.courtId)} for ${formatDateTime(booking.start, timezone)}.`,
      );
      onClose();
    },
  });

  const { start } = cell;
  const slot = findCell(rows, { courtId, start }) ?? cell;
  const challengeId = challenges.find(({ id }) => id === selectedChallengeId)?.id ?? null;
  // The listeners can deliver this booking before the reply does, and the day before the allowance.
  const otherBookings = ownBookings.heldBookings.filter((booking) => !isSameSlot(booking, slot));
  const isHeldByOther =
    ['booked', 'watching'].includes(slot.state) && (createBooking.isIdle || createBooking.isError);

  function bookCourt(requestedCourtId) {
    setCourtId(requestedCourtId);
    createBooking.mutate({ courtId: requestedCourtId, start, challengeId });
  }

  if (isHeldByOther || createBooking.error?.reason === 'slot-taken') {
    return (
      <SlotTakenSheet
        slot={slot}
        rows={rows}
        command={createBooking}
        onBookCourt={bookCourt}
        onClose={onClose}
      />
    );
  }
  if (otherBookings.length >= MAX_HELD_BOOKING_COUNT) {
    return (
      <BookingLimitSheet
        slot={slot}
        bookings={otherBookings}
        onSelectBooking={createBooking.reset}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmSheet
      title={`Book ${getCourtName(arena, slot.courtId)}?`}
      command={createBooking}
      confirmLabel="Book"
      onConfirm={() => bookCourt(slot.courtId)}
      onClose={onClose}
    >
      <SlotSummary
        slot={slot}
        extraRows={[{ icon: 'tennisball-outline', text: SURFACE_LABELS[arena.surface] }]}
      />
      <ChallengeLinkField challenges={challenges} value={challengeId} onChange={setSelectedChallengeId} />
      {slot.end > initialChallenge?.playBy && (
        <Notice
          tone="warning"
          message="This ends after your challenge’s deadline, so it won’t be linked to it."
        />
      )}
      <AppText variant="caption">
        {`This is your ${formatOrdinal(otherBookings.length + 1)} of ${MAX_HELD_BOOKING_COUNT} bookings. You can cancel until ${formatTime(start, timezone)}.`}
      </AppText>
      <BlockSlotButton slot={slot} onLeave={onClose} />
    </ConfirmSheet>
  );
}
