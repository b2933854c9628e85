import { z } from 'zod';
import { idSchema, reasonSchema } from '../../domain/fields.js';
import { Refusal } from '../../domain/refusal.js';
import { hasStarted } from '../../domain/slots.js';
import { requireDocument } from '../core/documents.js';
import { getBookingRef } from './documents.js';
import { releaseBookings } from './releaseBookings.js';

async function cancelIfActive(context, booking, cancelReason) {
  if (booking.status === 'cancelled') return;
  if (hasStarted(booking, context.now)) throw new Refusal('slot-started');
  await releaseBookings(context, [booking], { cancelReason });
}

export const cancelOwnBooking = {
  access: 'member',
  input: z.object({ bookingId: idSchema }),
  preload: (context, { bookingId }) =>
    requireDocument(context, getBookingRef(context, { id: bookingId, userId: context.userId })),
  run: (context, input, booking) => cancelIfActive(context, booking, null),
};

export const cancelBookingAsOrganizer = {
  access: 'organizer',
  input: z.object({ bookingId: idSchema, userId: idSchema, reason: reasonSchema }),
  preload: (context, { bookingId, userId }) =>
    requireDocument(context, getBookingRef(context, { id: bookingId, userId })),
  run: (context, { reason }, booking) => cancelIfActive(context, booking, reason),
};
