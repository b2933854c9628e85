import { SlotSummary } from '../../../components/booking/SlotSummary.jsx';
import { ConfirmSheet } from '../../../components/ConfirmSheet.jsx';
import { useMember } from '../../../context/AccountContext.js';
import { useToast } from '../../../context/ToastContext.js';
import { getCourtName } from '../../../functions/domain/schedule.js';
import { useCommand } from '../../../hooks/useCommand.js';

/** Cancels the user's own `booking`. Other props go to ConfirmSheet. */
export function CancelBookingSheet({ booking, onClose, children, ...sheetProps }) {
  const { arena } = useMember();
  const showToast = useToast();
  const cancelBooking = useCommand('booking.cancel', {
    onSuccess() {
      showToast('Booking cancelled.');
      onClose();
    },
  });

  return (
    <ConfirmSheet
      isDestructive
      title="Cancel this booking?"
      command={cancelBooking}
      cancelLabel="Keep it"
      confirmLabel="Cancel booking"
      onConfirm={() => cancelBooking.mutate({ bookingId: booking.id })}
      onClose={onClose}
      {...sheetProps}
    >
      <SlotSummary
        slot={booking}
        extraRows={[{ icon: 'tennisball-outline', text: getCourtName(arena, booking.courtId) }]}
      />
      {children}
    </ConfirmSheet>
  );
}
