import { useMember } from '../../context/AccountContext.js';
import { getCourtName } from '../../functions/domain/schedule.js';
import { formatSlot } from '../../utils/bookingLabels.js';
import { ListRow } from '../ListRow.jsx';

/** `booking` is any `{ courtId, start, end }`. `note` follows the court's name. Other props go to ListRow. */
export function BookingRow({ booking, now, note, ...rowProps }) {
  const { arena, timezone } = useMember();
  const courtName = getCourtName(arena, booking.courtId);
  return (
    <ListRow
      icon="calendar"
      title={formatSlot(booking, timezone, now)}
      subtitle={note ? `${courtName} · ${note}` : courtName}
      {...rowProps}
    />
  );
}
