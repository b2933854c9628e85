import { DateTime } from 'luxon';
import { addDays, getLocalDate, HOUR_MS } from './time.js';

export const SLOT_DURATION_MS = HOUR_MS;
export const BOOKING_WINDOW_DAYS = 14;

// Luxon resolves a repeated local time by the zone's current offset, so its choice varies with the season.
// This takes the first occurrence. A skipped local time moves forward by the length of the gap.
function resolveLocalTime(date, time, timezone) {
  const candidates = DateTime.fromISO(`${date}T${time}`, { zone: timezone }).getPossibleOffsets();
  return Math.min(...candidates.map((candidate) => candidate.toMillis()));
}

export const endsNextDay = (startTime, endTime) => endTime <= startTime;

/** Converts the 'HH:mm' range that starts on `date` in `timezone` to `{ start, end }` in epoch ms. */
export function resolveLocalRange({ date, startTime, endTime }, timezone) {
  const endDate = endsNextDay(startTime, endTime) ? addDays(date, 1) : date;
  return {
    start: resolveLocalTime(date, startTime, timezone),
    end: resolveLocalTime(endDate, endTime, timezone),
  };
}

/** Returns the slots of the day that opens on `date`, as `[{ start, end }]` in epoch ms. */
export function slotsForDay({ openTime, closeTime, timezone }, date) {
  const openRange = resolveLocalRange({ date, startTime: openTime, endTime: closeTime }, timezone);
  const slots = [];
  for (let start = openRange.start; start + SLOT_DURATION_MS <= openRange.end; start += SLOT_DURATION_MS) {
    slots.push({ start, end: start + SLOT_DURATION_MS });
  }
  return slots;
}

/** Returns `{ date, start, end }` for the slot at `start`, or null. `date` is the day that opened. */
export function findSlot(hours, start) {
  const calendarDate = getLocalDate(start, hours.timezone);
  for (const date of [calendarDate, addDays(calendarDate, -1)]) {
    const slot = slotsForDay(hours, date).find((candidate) => candidate.start === start);
    if (slot) return { date, ...slot };
  }
  return null;
}

export const getSlotId = ({ courtId, start }) => `${courtId}_${start}`;

export const isSameSlot = (first, second) => getSlotId(first) === getSlotId(second);

export const hasStarted = ({ start }, now) => start <= now;

export const hasEnded = ({ end }, now) => end <= now;

export const rangesOverlap = (first, second) => first.start < second.end && second.start < first.end;

export const compareByStart = (first, second) => first.start - second.start;

export const hasSlotLeft = (hours, date, now) =>
  slotsForDay(hours, date).some((slot) => !hasStarted(slot, now));

/** Returns today plus 14 days, preceded by yesterday while its overnight hours have a slot left. */
export function listBookableDates(hours, now) {
  const today = getLocalDate(now, hours.timezone);
  const yesterday = addDays(today, -1);
  const dates = Array.from({ length: BOOKING_WINDOW_DAYS + 1 }, (_, index) => addDays(today, index));
  return hasSlotLeft(hours, yesterday, now) ? [yesterday, ...dates] : dates;
}

/** Returns why no court can be booked for `slot`, a result of `findSlot`, or null. */
export function getSlotRefusalReason(slot, timezone, now) {
  if (!slot) return 'slot-outside-hours';
  if (hasStarted(slot, now)) return 'slot-started';
  if (slot.date > addDays(getLocalDate(now, timezone), BOOKING_WINDOW_DAYS)) return 'slot-beyond-window';
  return null;
}
