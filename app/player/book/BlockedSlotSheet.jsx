import { Fragment, useState } from 'react';
import { BlockSummary } from '../../../components/booking/BlockSummary.jsx';
import { BottomSheet } from '../../../components/BottomSheet.jsx';
import { Button } from '../../../components/Button.jsx';
import { useMember } from '../../../context/AccountContext.js';
import { getCourtName } from '../../../functions/domain/schedule.js';
import { RemoveBlockSheet } from '../../organizer/RemoveBlockSheet.jsx';

export function BlockedSlotSheet({ cell, onClose }) {
  const { arena, isOrganizer } = useMember();
  const [occurrenceToRemove, setOccurrenceToRemove] = useState(null);

  if (occurrenceToRemove) {
    return (
      <RemoveBlockSheet
        block={occurrenceToRemove.block}
        initialDate={occurrenceToRemove.date}
        onClose={onClose}
      />
    );
  }
  return (
    <BottomSheet title={`${getCourtName(arena, cell.courtId)} is blocked`} onClose={onClose}>
      {cell.occurrences.map((occurrence) => (
        <Fragment key={`${occurrence.block.id}_${occurrence.date}`}>
          <BlockSummary block={occurrence.block} />
          {isOrganizer && (
            <Button
              variant="dangerSecondary"
              label="Remove block"
              aria-label={`Remove block: ${occurrence.block.reason}`}
              onPress={() => setOccurrenceToRemove(occurrence)}
            />
          )}
        </Fragment>
      ))}
    </BottomSheet>
  );
}
