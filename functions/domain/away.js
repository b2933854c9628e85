import { addDays, countDaysBetween } from './time.js';

/** A player whose days away in one season exceed this returns to the bottom of their ladder. */
export const MAX_AWAY_DAY_COUNT = 30;

/** Returns the days that `entry` has been away this season, as of `date`. */
export function countAwayDays({ awayDayCount, away }, date) {
  if (!away) return awayDayCount;
  // The absence ends on `away.until`, even if the scheduled job applies it later.
  const endDate = away.until && away.until < date ? away.until : date;
  return awayDayCount + Math.max(0, countDaysBetween(away.since, endDate));
}

/** Returns the last date on which `entry`, away now or from `today`, returns without a demotion. */
export const getReturnDeadline = ({ awayDayCount, away }, today) =>
  addDays(away?.since ?? today, MAX_AWAY_DAY_COUNT - awayDayCount);
