import { z } from 'zod';
import { idSchema, reasonSchema } from '../../domain/fields.js';
import { Refusal } from '../../domain/refusal.js';
import { hasStarted } from '../../domain/slots.js';
import { requireArenaDocument } from '../core/documents.js';
import { releaseBookings } from './releaseBookings.js';

async function cancelIfActive(context, booking, cancelReason) {
  if (booking.status === 'cancelled') return;
  if (hasStarted(booking, context.now)) throw new Refusal('slot-started');
  await releaseBookings(context, [booking], { cancelReason });
}

export const cancelOwnBooking = {
  access: 'member',
  input: z.object({ bookingId: idSchema }),
  async run(context, { bookingId }) {
    const booking = await requireArenaDocument(context, 'bookings', bookingId);
    if (booking.userId !== context.userId) throw new Refusal('not-found');
    await cancelIfActive(context, booking, null);
  },
};

export const cancelBookingAsOrganizer = {
  access: 'organizer',
  input: z.object({ bookingId: idSchema, reason: reasonSchema }),
  async run(context, { bookingId, reason }) {
    await cancelIfActive(context, await requireArenaDocument(context, 'bookings', bookingId), reason);
  },
};
