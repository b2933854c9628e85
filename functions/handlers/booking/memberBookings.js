import { FieldValue } from 'firebase-admin/firestore';
import { listHeldBookings } from '../../domain/allowance.js';
import { hasEnded } from '../../domain/slots.js';
import { getArenaId } from '../core/documents.js';
import { runTransaction } from '../core/transaction.js';
import { deleteChallengeLink } from './challengeLinks.js';
import { getAllowanceRef, getBookingRef, getSlotRef } from './documents.js';
import { releaseBookings } from './releaseBookings.js';

const DELETION_PAGE_SIZE = 200;

/** Cancels the future bookings and the watches of a member who is leaving `context.arena`. */
export async function cancelMemberBookings(context, userId) {
  const { transaction } = context;
  const allowance = await transaction.getDocument(getAllowanceRef(context, userId));
  if (!allowance) return;

  const bookingRefs = listHeldBookings(allowance, context.now).map((booking) =>
    getBookingRef(context, booking),
  );
  await releaseBookings(context, await transaction.getDocuments(bookingRefs));

  const slotRefs = (allowance.watches ?? []).map((watch) => getSlotRef(context, watch));
  const slots = await transaction.getDocuments(slotRefs);
  for (const slotRef of slotRefs.filter((_, index) => slots[index])) {
    transaction.update(slotRef, { watcherIds: FieldValue.arrayRemove(userId) });
  }
  transaction.delete(getAllowanceRef(context, userId));
}

async function deleteBooking(context, booking) {
  // Leaving the arena does not cancel a booking that is in progress.
  if (booking.status === 'active' && !hasEnded(booking, context.now)) {
    await releaseBookings(context, [booking], { areSlotsBookable: false });
  }
  deleteChallengeLink(context, booking);
  context.transaction.delete(getBookingRef(context, booking));
  context.transaction.delete(getAllowanceRef(context, booking.userId));
}

async function deleteBookings(context, bookingRefs) {
  const bookings = await context.transaction.getDocuments(bookingRefs);
  for (const [index, booking] of bookings.entries()) {
    const arena = { id: getArenaId(bookingRefs[index]) };
    if (booking) await deleteBooking({ ...context, arena }, booking);
  }
}

/** Deletes every booking of `userId` in every arena. Opens its own transactions. */
export async function deleteUserBookings(context, userId) {
  const query = context.db
    .collectionGroup('bookings')
    .where('userId', '==', userId)
    .select()
    .limit(DELETION_PAGE_SIZE);
  let page;
  do {
    page = await query.get();
    const bookingRefs = page.docs.map(({ ref }) => ref);
    await runTransaction(context, (transactionContext) => deleteBookings(transactionContext, bookingRefs));
  } while (page.size === DELETION_PAGE_SIZE);
}
