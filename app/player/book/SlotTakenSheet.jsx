import { AppText } from '../../../components/AppText.jsx';
import { SlotSummary } from '../../../components/booking/SlotSummary.jsx';
import { BottomSheet } from '../../../components/BottomSheet.jsx';
import { CommandButton } from '../../../components/CommandButton.jsx';
import { useMember } from '../../../context/AccountContext.js';
import { findAlternativeCell } from '../../../functions/domain/availability.js';
import { describeRefusal } from '../../../functions/domain/refusals/index.js';
import { getCourtName } from '../../../functions/domain/schedule.js';
import { WatchButton } from './WatchButton.jsx';

export function SlotTakenSheet({ slot, rows, command, onBookCourt, onClose }) {
  const { arena } = useMember();
  const alternativeCell = findAlternativeCell(rows, slot);
  const alternativeName = alternativeCell && getCourtName(arena, alternativeCell.courtId);

  return (
    <BottomSheet title={describeRefusal({ reason: 'slot-taken' })} onClose={onClose}>
      <AppText role="alert" tone="secondary">
        {`Someone booked ${getCourtName(arena, slot.courtId)} a moment before you. ${alternativeName ?? 'No other court'} is free at the same time.`}
      </AppText>
      <SlotSummary slot={slot} />
      {alternativeCell && (
        <CommandButton
          command={command}
          label={`Book ${alternativeName}`}
          onPress={() => onBookCourt(alternativeCell.courtId)}
        />
      )}
      <WatchButton slot={slot} variant="secondary" onDone={onClose} />
    </BottomSheet>
  );
}
