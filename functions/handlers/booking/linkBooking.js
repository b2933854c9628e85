import { FieldPath } from 'firebase-admin/firestore';
import { z } from 'zod';
import { listUpcomingBookings } from '../../domain/allowance.js';
import { getLinkRefusalReason } from '../../domain/bookingLinks.js';
import { idSchema } from '../../domain/fields.js';
import { Refusal } from '../../domain/refusal.js';
import { requireArenaDocument } from '../core/documents.js';
import { deleteChallengeLink, getLinkFields, writeChallengeLink } from './challengeLinks.js';
import { getAllowanceRef, getBookingRef } from './documents.js';

export async function requireLinkableChallenge(context, slot, challengeId) {
  const challenge = await requireArenaDocument(context, 'challenges', challengeId);
  const refusalReason = getLinkRefusalReason({ challenge, userId: context.userId, slot }, context.now);
  if (refusalReason) throw new Refusal(refusalReason);
  return challenge;
}

/** Links the caller's `booking` to `challengeId`, or unlinks it if that is null. Returns the booking. */
export async function setBookingChallenge(context, booking, challengeId) {
  if (booking.challengeId === challengeId) return booking;
  const challenge = challengeId && (await requireLinkableChallenge(context, booking, challengeId));

  const linkFields = getLinkFields(challenge, booking.userId);
  const linkedBooking = { ...booking, ...linkFields };
  deleteChallengeLink(context, booking);
  writeChallengeLink(context, linkedBooking);
  context.transaction.update(getBookingRef(context, booking), linkFields);
  context.transaction.update(
    getAllowanceRef(context, booking.userId),
    new FieldPath('bookings', booking.id),
    linkedBooking,
  );
  return linkedBooking;
}

export const linkBooking = {
  access: 'member',
  input: z.object({ bookingId: idSchema, challengeId: idSchema.nullable() }),
  async run(context, { bookingId, challengeId }) {
    const allowance = await context.transaction.getDocument(getAllowanceRef(context, context.userId));
    const booking = listUpcomingBookings(allowance, context.now).find(({ id }) => id === bookingId);
    if (!booking) throw new Refusal('booking-over');
    return setBookingChallenge(context, booking, challengeId);
  },
};
