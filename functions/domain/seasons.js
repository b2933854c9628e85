import { z } from 'zod';
import { dateSchema, idSchema, nameSchema } from './fields.js';
import { CURRENT_STANDINGS_ID } from './standings.js';
import { addDays, getLocalDate } from './time.js';

const DEFAULT_SEASON_DAY_COUNT = 90;

// A closed season's standings are archived under its id, beside the current standings.
export const seasonIdSchema = idSchema.refine((id) => id !== CURRENT_STANDINGS_ID, 'That link is not valid.');

export const seasonDetailsSchema = z
  .object({ name: nameSchema, startDate: dateSchema, endDate: dateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: 'The last day can’t be before the first day.',
  });

export const getDefaultSeasonDates = (startDate) => ({
  startDate,
  endDate: addDays(startDate, DEFAULT_SEASON_DAY_COUNT),
});

/** Returns the reason why `season` accepts no results or challenges at `now`, or null if it does. */
export function getSeasonRefusalReason(season, timezone, now) {
  if (season.status !== 'active') return 'no-active-season';
  return getLocalDate(now, timezone) > season.endDate ? 'season-ended' : null;
}
