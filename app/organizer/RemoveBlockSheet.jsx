import { useState } from 'react';
import { BlockSummary } from '../../components/booking/BlockSummary.jsx';
import { ConfirmSheet } from '../../components/ConfirmSheet.jsx';
import { ChoiceField } from '../../components/forms/ChoiceField.jsx';
import { SelectField } from '../../components/forms/SelectField.jsx';
import { useToast } from '../../context/ToastContext.js';
import { formatShortDate } from '../../functions/domain/timeLabels.js';
import { useCommand } from '../../hooks/useCommand.js';

const SCOPE_OPTIONS = [
  { value: 'date', label: 'One date' },
  { value: 'series', label: 'Whole series' },
];

export function RemoveBlockSheet({ block, initialDate = block.dates[0], onClose }) {
  const showToast = useToast();
  const [scope, setScope] = useState('date');
  const [date, setDate] = useState(initialDate);
  const removeBlock = useCommand('booking.removeBlock', {
    onSuccess() {
      showToast('Block removed.');
      onClose();
    },
  });
  const isSeries = block.dates.length > 1;

  return (
    <ConfirmSheet
      isDestructive
      title="Remove this block?"
      command={removeBlock}
      cancelLabel="Keep it"
      confirmLabel="Remove"
      onConfirm={() => removeBlock.mutate({ blockId: block.id, date: scope === 'date' ? date : null })}
      onClose={onClose}
    >
      <BlockSummary block={block} />
      {isSeries && (
        <ChoiceField label="What to remove" options={SCOPE_OPTIONS} value={scope} onChange={setScope} />
      )}
      {isSeries && scope === 'date' && (
        <SelectField
          label="Date"
          options={block.dates.map((value) => ({ value, label: formatShortDate(value) }))}
          value={date}
          onChange={setDate}
        />
      )}
    </ConfirmSheet>
  );
}
