import { useToast } from '../../context/ToastContext.js';
import { useCommand } from '../useCommand.js';

export function useCancelBooking({ asOrganizer = false, onSuccess }) {
  const showToast = useToast();
  return useCommand(asOrganizer ? 'booking.cancelAsOrganizer' : 'booking.cancel', {
    onSuccess() {
      showToast('Booking cancelled.');
      onSuccess();
    },
  });
}
