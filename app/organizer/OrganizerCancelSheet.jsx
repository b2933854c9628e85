import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { SlotSummary } from '../../components/booking/SlotSummary.jsx';
import { ConfirmSheet } from '../../components/ConfirmSheet.jsx';
import { FormField } from '../../components/forms/FormField.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { useMember } from '../../context/AccountContext.js';
import { useToast } from '../../context/ToastContext.js';
import { reasonSchema } from '../../functions/domain/fields.js';
import { useCommand } from '../../hooks/useCommand.js';

const formSchema = z.object({ reason: reasonSchema });

/** Cancels a member's `booking`, with a reason that is sent to them. */
export function OrganizerCancelSheet({ booking, onClose }) {
  const { getPlayerName } = useMember();
  const showToast = useToast();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { reason: '' },
  });
  const cancelBooking = useCommand('booking.cancelAsOrganizer', {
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
      onConfirm={handleSubmit(({ reason }) => cancelBooking.mutate({ bookingId: booking.id, reason }))}
      onClose={onClose}
    >
      <SlotSummary
        slot={booking}
        extraRows={[{ icon: 'person-outline', text: getPlayerName(booking.userId) }]}
      />
      <FormField
        control={control}
        name="reason"
        component={TextField}
        label="Reason"
        hint="The player sees this."
      />
    </ConfirmSheet>
  );
}
