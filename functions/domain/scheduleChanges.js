import { filterCoveringOccurrences, getOccurrence } from './blocks.js';
import { findSlot } from './slots.js';
import { toDateTime } from './time.js';

// `bookedSlots` is `[{ date, courtId, start, end }]` for the bookings that have not ended.

export function filterBlockedSlots(bookedSlots, block, timezone) {
  const occurrences = block.dates.map((date) => getOccurrence(block, date, timezone));
  return bookedSlots.filter((slot) => filterCoveringOccurrences(occurrences, slot).length > 0);
}

// A player booked a clock time, so a timezone that shows another one invalidates the booking.
function findDateAfterChange(start, previousHours, nextHours) {
  const keepsClockTime =
    toDateTime(start, previousHours.timezone).offset === toDateTime(start, nextHours.timezone).offset;
  return keepsClockTime ? (findSlot(nextHours, start)?.date ?? null) : null;
}

/**
 * Returns `removedSlots`, which `nextHours` does not have, and `movedSlots`, which now belong to the day
 * that opens on `nextDate`.
 */
export function planHoursChange(bookedSlots, previousHours, nextHours) {
  const starts = [...new Set(bookedSlots.map(({ start }) => start))];
  const nextDates = new Map(
    starts.map((start) => [start, findDateAfterChange(start, previousHours, nextHours)]),
  );
  const slots = bookedSlots.map((slot) => ({ ...slot, nextDate: nextDates.get(slot.start) }));
  return {
    removedSlots: slots.filter(({ nextDate }) => nextDate === null),
    movedSlots: slots.filter(({ date, nextDate }) => nextDate !== null && nextDate !== date),
  };
}
