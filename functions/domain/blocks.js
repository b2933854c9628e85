import { z } from 'zod';
import { dateSchema, idSchema, reasonSchema } from './fields.js';
import { MAX_COURT_COUNT } from './limits.js';
import { timeSchema } from './schedule.js';
import { hasEnded, rangesOverlap, resolveLocalRange } from './slots.js';
import { addDays, countDaysBetween, getLocalDate } from './time.js';

export const MAX_BLOCK_COUNT = 200;
export const MAX_SERIES_DAYS = 366;

const DAYS_PER_WEEK = 7;

// A stored block is `{ id, courtIds, dates, startTime, endTime, reason }`. Its times are local, so a weekly
// series keeps its clock time across daylight-saving changes. `courtIds` is null for all courts.

/** `untilDate` is null for a block that does not repeat. */
export const blockInputSchema = z
  .object({
    courtIds: z.array(idSchema).min(1, 'Pick at least one court.').max(MAX_COURT_COUNT).nullable(),
    date: dateSchema,
    startTime: timeSchema,
    endTime: timeSchema,
    untilDate: dateSchema.nullable().default(null),
    reason: reasonSchema,
  })
  .refine(({ date, untilDate }) => !untilDate || untilDate >= date, {
    path: ['untilDate'],
    error: 'Pick a date on or after the first one.',
  })
  .refine(({ date, untilDate }) => !untilDate || countDaysBetween(date, untilDate) <= MAX_SERIES_DAYS, {
    path: ['untilDate'],
    error: 'A weekly block can run for at most a year.',
  });

function listSeriesDates({ date, untilDate }) {
  const repeatCount = untilDate ? Math.floor(countDaysBetween(date, untilDate) / DAYS_PER_WEEK) : 0;
  return Array.from({ length: repeatCount + 1 }, (_, index) => addDays(date, index * DAYS_PER_WEEK));
}

export function buildBlock(id, { courtIds, date, startTime, endTime, untilDate, reason }) {
  return { id, courtIds, dates: listSeriesDates({ date, untilDate }), startTime, endTime, reason };
}

/** Returns `{ block, date, start, end }` for the occurrence of `block` that starts on `date`. */
export const getOccurrence = (block, date, timezone) => ({
  block,
  date,
  ...resolveLocalRange({ date, startTime: block.startTime, endTime: block.endTime }, timezone),
});

/** Returns the occurrences that can touch a slot of the day that opens on `date`. */
export function listOccurrencesAround(blocks, date, timezone) {
  // Both a block and the opening hours can run past midnight.
  const nearbyDates = [addDays(date, -1), date, addDays(date, 1)];
  return blocks.flatMap((block) =>
    block.dates
      .filter((blockDate) => nearbyDates.includes(blockDate))
      .map((blockDate) => getOccurrence(block, blockDate, timezone)),
  );
}

const coversCourt = ({ courtIds }, courtId) => courtIds === null || courtIds.includes(courtId);

/** Returns the occurrences that touch `slot`, a `{ courtId, start, end }`. */
export const filterCoveringOccurrences = (occurrences, slot) =>
  occurrences.filter(
    (occurrence) => rangesOverlap(occurrence, slot) && coversCourt(occurrence.block, slot.courtId),
  );

/** Drops the dates whose occurrence has ended, and the blocks with no date left. */
export function dropEndedOccurrences(blocks, timezone, now) {
  const today = getLocalDate(now, timezone);
  // The date comparison avoids most timezone conversions, which are slow on Hermes.
  const isUpcoming = (block, date) => date > today || !hasEnded(getOccurrence(block, date, timezone), now);
  return blocks.flatMap((block) => {
    const firstIndex = block.dates.findIndex((date) => isUpcoming(block, date));
    return firstIndex === -1 ? [] : [{ ...block, dates: block.dates.slice(firstIndex) }];
  });
}

/** Drops the occurrence of `blockId` on `date`, or every occurrence of it if `date` is null. */
export function dropOccurrences(blocks, { blockId, date }) {
  return blocks.flatMap((block) => {
    if (block.id !== blockId) return [block];
    const dates = date ? block.dates.filter((blockDate) => blockDate !== date) : [];
    return dates.length ? [{ ...block, dates }] : [];
  });
}
