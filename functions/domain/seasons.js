import { z } from 'zod';
import { dateSchema, idSchema, nameSchema } from './fields.js';
import { CURRENT_STANDINGS_ID } from './standings.js';
import { addDays, getLocalDate } from './time.js';
import { formatDayAndMonth } from './timeLabels.js';

const DEFAULT_SEASON_DAY_COUNT = 90;

// A closed season's standings are archived under its id, beside the current standings.
export const seasonIdSchema = idSchema.refine((id) => id !== CURRENT_STANDINGS_ID, 'That link is not valid.');

export const seasonDetailsSchema = z
  .object({ name: nameSchema, startDate: dateSchema, endDate: dateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    message: 'The last day can’t be before the first day.',
  });

/** Returns default dates for a season that follows all of `seasons` and starts no earlier than `today`. */
export function getNextSeasonDates(seasons, today) {
  const startDate = [today, ...seasons.map(({ endDate }) => addDays(endDate, 1))].sort().at(-1);
  return { startDate, endDate: addDays(startDate, DEFAULT_SEASON_DAY_COUNT) };
}

/** Returns the reason why `season` accepts no results or challenges at `now`, or null if it does. */
export function getSeasonRefusalReason(season, timezone, now) {
  if (season.status !== 'active') return 'no-active-season';
  return getLocalDate(now, timezone) > season.endDate ? 'season-ended' : null;
}

/**
 * Returns what the dates ask of an organizer on `today`, as `{ action, title, message }`, or null.
 * `action` is 'close', 'start' or 'plan'. `currentSeason` is the season of the current standings.
 */
export function getSeasonPrompt(currentSeason, seasons, today) {
  if (currentSeason.status === 'active') {
    if (today <= currentSeason.endDate) return null;
    return {
      action: 'close',
      title: `${currentSeason.name} ended on ${formatDayAndMonth(currentSeason.endDate)}`,
      message: 'Close it, or move its last day so that play can go on.',
    };
  }

  const upcomingSeasons = seasons.filter(({ status, endDate }) => status === 'upcoming' && endDate >= today);
  const dueSeason = upcomingSeasons.find(({ startDate }) => startDate <= today);
  if (dueSeason) {
    return {
      action: 'start',
      title: `${dueSeason.name} is due to start`,
      message: 'Start it so that players can challenge and post results.',
    };
  }
  if (upcomingSeasons.length > 0) return null;
  return {
    action: 'plan',
    title: 'No season is running',
    message: 'Add the next one so that players can challenge and post results.',
  };
}
