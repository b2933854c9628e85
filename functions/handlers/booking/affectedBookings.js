import { z } from 'zod';
import { MAX_HELD_BOOKING_COUNT } from '../../domain/allowance.js';
import { idSchema } from '../../domain/fields.js';
import { MAX_COURT_COUNT, MAX_MEMBER_COUNT } from '../../domain/limits.js';
import { Refusal } from '../../domain/refusal.js';
import { compareByStart } from '../../domain/slots.js';
import { getBookingRef, getSlotRef } from './documents.js';
import { releaseBookings } from './releaseBookings.js';

// Every held booking, plus one in progress on each court.
const MAX_AFFECTED_COUNT = MAX_MEMBER_COUNT * MAX_HELD_BOOKING_COUNT + MAX_COURT_COUNT;

export const confirmedBookingIdsSchema = z.array(idSchema).max(MAX_AFFECTED_COUNT).default([]);

export async function readBookingsOfSlots(context, bookedSlots) {
  const { transaction } = context;
  const slots = await transaction.getDocuments(bookedSlots.map((slot) => getSlotRef(context, slot)));
  return transaction.getDocuments(
    slots.map(({ bookingId, userId }) => getBookingRef(context, { id: bookingId, userId })),
  );
}

/**
 * Cancels the bookings of `bookedSlots` if `confirmedBookingIds` has them all. Otherwise refuses with
 * 'bookings-affected', whose details are the preview, so a booking made after a preview is shown too.
 */
export async function cancelAffectedBookings(context, bookedSlots, { confirmedBookingIds, cancelReason }) {
  const bookings = await readBookingsOfSlots(context, bookedSlots);
  const confirmedIds = new Set(confirmedBookingIds);
  if (bookings.some(({ id }) => !confirmedIds.has(id))) {
    throw new Refusal('bookings-affected', {
      bookings: bookings
        .map(({ id, userId, courtId, start, end }) => ({ id, userId, courtId, start, end }))
        .sort(compareByStart),
    });
  }
  await releaseBookings(context, bookings, { cancelReason, areSlotsBookable: false });
}
