import { useState } from 'react';
import { useMember } from '../../context/AccountContext.js';
import { getCourtName } from '../../functions/domain/schedule.js';
import { formatCount } from '../../functions/domain/text.js';
import { formatDateTime } from '../../functions/domain/timeLabels.js';
import { Button } from '../Button.jsx';
import { ConfirmSheet } from '../ConfirmSheet.jsx';
import { ListRow } from '../ListRow.jsx';
import { Notice } from '../Notice.jsx';

const PAGE_SIZE = 25;

/** The preview of `command`, a result of `usePreviewedCommand` that has `affectedBookings`. */
export function AffectedBookingsSheet({ command }) {
  const { arena, timezone, getPlayerName } = useMember();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const bookings = command.affectedBookings;
  const countLabel = formatCount(bookings.length, 'booking');

  return (
    <ConfirmSheet
      isDestructive
      title={`This cancels ${countLabel}`}
      message="Nothing has changed yet. If you go ahead, each player is told why."
      command={command}
      cancelLabel="Go back"
      confirmLabel={`Cancel ${countLabel}`}
      onConfirm={command.confirmChange}
      onClose={command.dismissPreview}
    >
      {bookings.slice(0, visibleCount).map(({ id, userId, courtId, start }) => (
        <ListRow
          key={id}
          title={getPlayerName(userId)}
          subtitle={`${formatDateTime(start, timezone)} · ${getCourtName(arena, courtId)}`}
        />
      ))}
      {bookings.length > visibleCount && (
        <Button
          variant="text"
          label={`Show more (${bookings.length - visibleCount} left)`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
      {command.hasPreviewChanged && (
        <Notice tone="warning" message="Someone has just booked, so the list has changed. Check it again." />
      )}
    </ConfirmSheet>
  );
}
