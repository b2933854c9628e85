import { AppText } from '../../../components/AppText.jsx';
import { CancelBookingSheet } from '../../../components/booking/CancelBookingSheet.jsx';
import { ChallengeLinkField } from '../../../components/booking/ChallengeLinkField.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { useMember } from '../../../context/AccountContext.js';
import { describeRefusal } from '../../../functions/domain/refusals/index.js';
import { hasStarted } from '../../../functions/domain/slots.js';
import { formatTime } from '../../../functions/domain/timeLabels.js';
import { useOwnBookings } from '../../../hooks/booking/useBookings.js';
import { useCancelBooking } from '../../../hooks/booking/useCancelBooking.js';
import { useLinkableChallenges } from '../../../hooks/booking/useLinkableChallenges.js';
import { useCommand } from '../../../hooks/useCommand.js';
import { useNow } from '../../../hooks/useNow.js';

export function OwnBookingSheet({ booking: selectedBooking, onClose }) {
  const { timezone } = useMember();
  const now = useNow();
  const { data } = useOwnBookings();
  const booking = data?.upcomingBookings.find(({ id }) => id === selectedBooking.id) ?? selectedBooking;
  const challenges = useLinkableChallenges(booking);
  const linkBooking = useCommand('booking.link');
  const cancelBooking = useCancelBooking({ onSuccess: onClose });
  const isInProgress = hasStarted(booking, now);

  return (
    <CancelBookingSheet
      title="Your booking"
      booking={booking}
      command={cancelBooking}
      isConfirmDisabled={isInProgress}
      onClose={onClose}
    >
      <ChallengeLinkField
        challenges={challenges}
        value={linkBooking.isPending ? linkBooking.variables.challengeId : booking.challengeId}
        onChange={(challengeId) => linkBooking.mutate({ bookingId: booking.id, challengeId })}
      />
      {linkBooking.error && <Notice tone="error" message={describeRefusal(linkBooking.error)} />}
      <AppText variant="caption">
        {isInProgress
          ? 'It has started, so it can’t be cancelled.'
          : `You can cancel until ${formatTime(booking.start, timezone)}.`}
      </AppText>
    </CancelBookingSheet>
  );
}
