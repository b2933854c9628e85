import { listUpcomingBookings, listWatches } from './allowance.js';
import { filterCoveringOccurrences, listOccurrencesAround } from './blocks.js';
import { listActiveCourts } from './schedule.js';
import { getSlotId, hasStarted, SLOT_DURATION_MS, slotsForDay } from './slots.js';

// `day` is a date's `{ booked: { [courtId]: [start] } }` document, or null before its first booking.

/** Returns `[{ courtId, start, end }]` for the active bookings of `day`. */
export const listBookedSlots = (day) =>
  Object.entries(day?.booked ?? {}).flatMap(([courtId, starts]) =>
    starts.map((start) => ({ courtId, start, end: start + SLOT_DURATION_MS })),
  );

const toSlotIdSet = (slots) => new Set(slots.map(getSlotId));

/**
 * Returns a row `{ start, end, cells }` for each slot of `date`, with a cell for each active court.
 * A cell is `{ courtId, start, end, state, booking, occurrences }`, where `booking` is the viewer's own and
 * `state` is 'mine', 'past', 'blocked', 'watching', 'booked' or 'free'.
 */
export function buildDayRows({ arena, date, day, blocks, allowance = null }, now) {
  const courts = listActiveCourts(arena);
  const dayOccurrences = listOccurrencesAround(blocks, date, arena.timezone);
  const bookedSlotIds = toSlotIdSet(listBookedSlots(day));
  const watchedSlotIds = toSlotIdSet(listWatches(allowance, now));
  const ownBookings = new Map(
    listUpcomingBookings(allowance, now).map((booking) => [getSlotId(booking), booking]),
  );

  function getCellState(slot, occurrences) {
    const slotId = getSlotId(slot);
    if (ownBookings.has(slotId)) return 'mine';
    if (hasStarted(slot, now)) return 'past';
    if (occurrences.length) return 'blocked';
    if (!bookedSlotIds.has(slotId)) return 'free';
    return watchedSlotIds.has(slotId) ? 'watching' : 'booked';
  }

  function buildCell(slot) {
    const occurrences = filterCoveringOccurrences(dayOccurrences, slot);
    const booking = ownBookings.get(getSlotId(slot)) ?? null;
    return { ...slot, state: getCellState(slot, occurrences), booking, occurrences };
  }

  return slotsForDay(arena, date).map((slot) => ({
    ...slot,
    cells: courts.map((court) => buildCell({ ...slot, courtId: court.id })),
  }));
}

const listCellsAt = (rows, start) => rows.find((row) => row.start === start)?.cells ?? [];

export const findCell = (rows, { courtId, start }) =>
  listCellsAt(rows, start).find((cell) => cell.courtId === courtId) ?? null;

/** Returns the cell of the first free court at `start`, in the arena's court order, or null. */
export const findFreeCell = (rows, start) =>
  listCellsAt(rows, start).find(({ state }) => state === 'free') ?? null;

/** As `findFreeCell`, but never the court of `takenSlot`, whose booking `rows` may not have yet. */
export const findAlternativeCell = (rows, takenSlot) =>
  listCellsAt(rows, takenSlot.start).find(
    ({ state, courtId }) => state === 'free' && courtId !== takenSlot.courtId,
  ) ?? null;
