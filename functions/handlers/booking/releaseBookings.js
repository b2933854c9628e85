import { FieldValue } from 'firebase-admin/firestore';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { deleteChallengeLink } from './challengeLinks.js';
import { getAllowanceRef, getBookingRef, getSlotRef, markSlotsFree } from './documents.js';

function releaseBooking(context, booking, cancelReason) {
  const { id: bookingId, userId, courtId, start } = booking;
  context.transaction.update(getBookingRef(context, booking), { status: 'cancelled', cancelReason });
  context.transaction.delete(getSlotRef(context, booking));
  context.transaction.set(
    getAllowanceRef(context, userId),
    { bookings: { [bookingId]: FieldValue.delete() } },
    { merge: true },
  );
  deleteChallengeLink(context, booking);
  if (cancelReason) {
    const params = { bookingId, courtId, start, reason: cancelReason };
    enqueueNotification(context, { userId, type: 'booking-cancelled', params });
  }
}

function endWatch(context, userId, { courtId, start, date }, isSlotBookable) {
  const watches = FieldValue.arrayRemove({ courtId, start });
  context.transaction.set(getAllowanceRef(context, userId), { watches }, { merge: true });
  if (isSlotBookable)
    enqueueNotification(context, { userId, type: 'slot-freed', params: { courtId, start, date } });
}

/**
 * Cancels the active `bookings`, frees their slots and allowances, and ends the watches on them.
 * `cancelReason` is set when the arena cancels, and is sent to the owners.
 * Watchers are notified only if `areSlotsBookable`.
 */
export async function releaseBookings(
  context,
  bookings,
  { cancelReason = null, areSlotsBookable = true } = {},
) {
  const slots = await context.transaction.getDocuments(
    bookings.map((booking) => getSlotRef(context, booking)),
  );
  bookings.forEach((booking, index) => {
    releaseBooking(context, booking, cancelReason);
    for (const watcherId of slots[index].watcherIds) endWatch(context, watcherId, booking, areSlotsBookable);
  });
  markSlotsFree(context, bookings);
}
