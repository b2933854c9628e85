import { FieldValue } from 'firebase-admin/firestore';
import { listBookedSlots } from '../../domain/availability.js';
import { dropEndedOccurrences } from '../../domain/blocks.js';
import { BOOKING_WINDOW_DAYS, getSlotId, hasEnded } from '../../domain/slots.js';
import { addDays, DAY_MS, getLocalDate, parseDate } from '../../domain/time.js';
import { getArenaCollection, getPlayerCollection } from '../core/documents.js';

// Measured from midnight UTC. Covers overnight hours in every timezone.
const DAY_RETENTION_MS = 4 * DAY_MS;

export const getBookingCollection = (context, userId) => getPlayerCollection(context, userId, 'bookings');

export const getBookingRef = (context, { id, userId }) => getBookingCollection(context, userId).doc(id);

export const getSlotRef = (context, slot) => getArenaCollection(context, 'slots').doc(getSlotId(slot));

export const getDayRef = (context, date) => getArenaCollection(context, 'days').doc(date);

export const getAllowanceRef = (context, userId) => getArenaCollection(context, 'allowances').doc(userId);

export const getBlocksRef = (context) => getArenaCollection(context, 'blocks').doc('current');

/** Reads and locks the blocks, without the occurrences that have ended. */
export async function readUpcomingBlocks(context) {
  const document = await context.transaction.getDocument(getBlocksRef(context));
  return dropEndedOccurrences(document?.blocks ?? [], context.arena.timezone, context.now);
}

/** Reads and locks the day documents. Returns `[{ date, courtId, start, end }]` for bookings not yet ended. */
export async function readBookedSlots(context) {
  // One extra day on each side: yesterday's hours can run overnight, and the window advances at midnight.
  const today = getLocalDate(context.now, context.arena.timezone);
  const dates = Array.from({ length: BOOKING_WINDOW_DAYS + 3 }, (_, index) => addDays(today, index - 1));
  const days = await context.transaction.getDocuments(dates.map((date) => getDayRef(context, date)));
  return days
    .flatMap((day) => listBookedSlots(day).map((slot) => ({ ...slot, date: day.id })))
    .filter((slot) => !hasEnded(slot, context.now));
}

// Array transforms need no read, so concurrent bookings of one day do not contend for its document.
// Firestore allows 500 transforms per document and commit, hence one per court instead of one per slot.
function transformDays(context, slots, createTransform) {
  for (const date of new Set(slots.map((slot) => slot.date))) {
    const daySlots = slots.filter((slot) => slot.date === date);
    const booked = {};
    for (const courtId of new Set(daySlots.map((slot) => slot.courtId))) {
      const starts = daySlots.filter((slot) => slot.courtId === courtId).map((slot) => slot.start);
      booked[courtId] = createTransform(...starts);
    }
    const expiresAt = parseDate(date).toMillis() + DAY_RETENTION_MS;
    context.transaction.set(getDayRef(context, date), { booked, expiresAt }, { merge: true });
  }
}

export const markSlotsBooked = (context, slots) => transformDays(context, slots, FieldValue.arrayUnion);

export const markSlotsFree = (context, slots) => transformDays(context, slots, FieldValue.arrayRemove);
