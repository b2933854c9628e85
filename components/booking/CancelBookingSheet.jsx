import { useMember } from '../../context/AccountContext.js';
import { getCourtName } from '../../functions/domain/schedule.js';
import { ConfirmSheet } from '../ConfirmSheet.jsx';
import { SlotSummary } from './SlotSummary.jsx';

/** `command` is a result of `useCancelBooking`. Other props go to ConfirmSheet. */
export function CancelBookingSheet({ booking, command, children, ...sheetProps }) {
  const { arena } = useMember();
  return (
    <ConfirmSheet
      isDestructive
      title="Cancel this booking?"
      command={command}
      cancelLabel="Keep it"
      confirmLabel="Cancel booking"
      onConfirm={() => command.mutate({ bookingId: booking.id })}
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
