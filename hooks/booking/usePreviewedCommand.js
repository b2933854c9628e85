import { useState } from 'react';
import { useCommand } from '../useCommand.js';

const isPreview = (error) => error?.reason === 'bookings-affected';

/**
 * A command that the server answers with the bookings it would cancel. `affectedBookings` then holds them
 * until `confirmChange` succeeds or `dismissPreview` is called. A preview is not reported as an `error`.
 */
export function usePreviewedCommand(commandName, { onSuccess }) {
  const [affectedBookings, setAffectedBookings] = useState(null);
  const command = useCommand(commandName, {
    onError(error) {
      if (isPreview(error)) setAffectedBookings(error.details.bookings);
    },
    onSuccess(result, input) {
      setAffectedBookings(null);
      onSuccess(result, input);
    },
  });

  return {
    ...command,
    error: isPreview(command.error) ? null : command.error,
    affectedBookings,
    hasPreviewChanged: isPreview(command.error) && Boolean(command.variables.confirmedBookingIds),
    confirmChange: () =>
      command.mutate({ ...command.variables, confirmedBookingIds: affectedBookings.map(({ id }) => id) }),
    dismissPreview: () => setAffectedBookings(null),
  };
}
