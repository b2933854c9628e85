import { useState } from 'react';
import { BlockedSlotSheet } from './BlockedSlotSheet.jsx';
import { BookedSlotSheet } from './BookedSlotSheet.jsx';
import { FreeSlotSheet } from './FreeSlotSheet.jsx';
import { OwnBookingSheet } from './OwnBookingSheet.jsx';

/** Opens the sheet for the state that `cell` had when tapped, so a live update never swaps its buttons. */
export function SlotSheet({ cell, rows, challengeId, onClose }) {
  const [tappedCell, setTappedCell] = useState(cell);
  switch (tappedCell.state) {
    case 'mine':
      return <OwnBookingSheet booking={tappedCell.booking} onClose={onClose} />;
    case 'blocked':
      return <BlockedSlotSheet cell={tappedCell} onClose={onClose} />;
    case 'booked':
    case 'watching':
      return (
        <BookedSlotSheet
          cell={tappedCell}
          hasComeFree={cell.state === 'free'}
          onBook={() => setTappedCell(cell)}
          onClose={onClose}
        />
      );
    default:
      return <FreeSlotSheet cell={cell} rows={rows} initialChallengeId={challengeId} onClose={onClose} />;
  }
}
