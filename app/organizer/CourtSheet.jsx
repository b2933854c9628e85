import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { AffectedBookingsSheet } from '../../components/booking/AffectedBookingsSheet.jsx';
import { Button } from '../../components/Button.jsx';
import { ConfirmSheet } from '../../components/ConfirmSheet.jsx';
import { FormField } from '../../components/forms/FormField.jsx';
import { SwitchRow } from '../../components/forms/SwitchRow.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { useMember } from '../../context/AccountContext.js';
import { courtSchema, suggestCourtName } from '../../functions/domain/schedule.js';
import { usePreviewedCommand } from '../../hooks/booking/usePreviewedCommand.js';
import { useCommand } from '../../hooks/useCommand.js';
import { useNewId } from '../../hooks/useNewId.js';

/** Edits or deletes `court`, or adds one if that is null. */
export function CourtSheet({ court, onClose }) {
  const { arena } = useMember();
  const newCourtId = useNewId();
  const [isDeleting, setIsDeleting] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(courtSchema),
    defaultValues: court ?? { id: newCourtId, name: suggestCourtName(arena), active: true },
  });
  const saveCourt = usePreviewedCommand('booking.saveCourt', { onSuccess: onClose });
  const deleteCourt = useCommand('booking.deleteCourt', { onSuccess: onClose });

  if (saveCourt.affectedBookings) return <AffectedBookingsSheet command={saveCourt} />;
  if (isDeleting) {
    return (
      <ConfirmSheet
        isDestructive
        title={`Delete ${court.name}?`}
        message="Past bookings lose the court’s name. To take it out of use for a while, close it for booking instead."
        command={deleteCourt}
        confirmLabel="Delete"
        onConfirm={() => deleteCourt.mutate({ courtId: court.id })}
        onClose={() => setIsDeleting(false)}
      />
    );
  }
  return (
    <ConfirmSheet
      title={court ? 'Edit court' : 'Add a court'}
      command={saveCourt}
      confirmLabel="Save"
      onConfirm={handleSubmit((values) => saveCourt.mutate({ court: values }))}
      onClose={onClose}
    >
      <FormField control={control} name="name" component={TextField} label="Name" autoCapitalize="words" />
      <FormField control={control} name="active" component={SwitchRow} label="Open for booking" />
      {court && (
        <Button
          variant="dangerSecondary"
          icon="trash-outline"
          label="Delete court"
          onPress={() => setIsDeleting(true)}
        />
      )}
    </ConfirmSheet>
  );
}
