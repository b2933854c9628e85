import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { CancelBookingSheet } from '../../components/booking/CancelBookingSheet.jsx';
import { FormField } from '../../components/forms/FormField.jsx';
import { TextField } from '../../components/forms/TextField.jsx';
import { useMember } from '../../context/AccountContext.js';
import { reasonSchema } from '../../functions/domain/fields.js';
import { useCancelBooking } from '../../hooks/booking/useCancelBooking.js';

const formSchema = z.object({ reason: reasonSchema });

/** Cancels a member's `booking`, with a reason that is sent to them. */
export function OrganizerCancelSheet({ booking, onClose }) {
  const { getPlayerName } = useMember();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { reason: '' },
  });
  const cancelBooking = useCancelBooking({ asOrganizer: true, onSuccess: onClose });

  return (
    <CancelBookingSheet
      booking={booking}
      command={cancelBooking}
      onConfirm={handleSubmit(({ reason }) =>
        cancelBooking.mutate({ bookingId: booking.id, userId: booking.userId, reason }),
      )}
      onClose={onClose}
    >
      <FormField
        control={control}
        name="reason"
        component={TextField}
        label="Reason"
        hint={`${getPlayerName(booking.userId)} sees this.`}
      />
    </CancelBookingSheet>
  );
}
