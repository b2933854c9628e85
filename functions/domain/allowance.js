import { compareByStart, hasEnded, hasStarted } from './slots.js';

export const MAX_HELD_BOOKING_COUNT = 2;
export const MAX_WATCH_COUNT = 5;

// `allowance` is a member's `{ bookings?: { [bookingId]: booking }, watches?: [{ courtId, start }] }`
// document, or null before their first booking or watch.

/** Returns the member's active bookings that have not ended, earliest first. */
export const listUpcomingBookings = (allowance, now) =>
  Object.values(allowance?.bookings ?? {})
    .filter((booking) => !hasEnded(booking, now))
    .sort(compareByStart);

/** Returns the bookings that count toward the limit: those that have not started. */
export const listHeldBookings = (allowance, now) =>
  listUpcomingBookings(allowance, now).filter((booking) => !hasStarted(booking, now));

export const isAtBookingLimit = (allowance, now) =>
  listHeldBookings(allowance, now).length >= MAX_HELD_BOOKING_COUNT;

/** Returns the watched slots that have not started, earliest first. */
export const listWatches = (allowance, now) =>
  (allowance?.watches ?? []).filter((watch) => !hasStarted(watch, now)).sort(compareByStart);
