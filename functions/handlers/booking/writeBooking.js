import { listUpcomingBookings } from '../../domain/allowance.js';
import { DAY_MS } from '../../domain/time.js';
import { getLinkFields, writeChallengeLink } from './challengeLinks.js';
import { getAllowanceRef, getBookingCollection, getSlotRef, markSlotsBooked } from './documents.js';

/**
 * Writes a booking of `slot`, a `{ date, courtId, start, end }`, and every copy of it. `allowance` is the
 * owner's, read in this transaction. The commit fails with ALREADY_EXISTS if the slot is booked.
 */
export function writeBooking(context, { slot, userId, allowance, challenge }) {
  const { transaction, now } = context;
  const { date, courtId, start, end } = slot;
  const bookingRef = getBookingCollection(context, userId).doc();
  const fields = { userId, courtId, start, end, ...getLinkFields(challenge, userId) };
  const booking = { id: bookingRef.id, ...fields };

  // Never read first: a read lock would queue the losers of a race, where `create` fails them at once.
  transaction.create(getSlotRef(context, slot), {
    bookingId: booking.id,
    userId,
    watcherIds: [],
    expiresAt: end + DAY_MS,
  });
  transaction.create(bookingRef, { ...fields, date, status: 'active', cancelReason: null, createdAt: now });
  markSlotsBooked(context, [slot]);

  const upcomingBookings = [...listUpcomingBookings(allowance, now), booking];
  transaction.set(
    getAllowanceRef(context, userId),
    { bookings: Object.fromEntries(upcomingBookings.map((entry) => [entry.id, entry])) },
    { mergeFields: ['bookings'] },
  );
  writeChallengeLink(context, booking);
  return booking;
}
