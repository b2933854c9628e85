import { DateTime } from 'luxon';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const toDateTime = (timestamp, timezone) => DateTime.fromMillis(timestamp, { zone: timezone });

/** Parses a 'YYYY-MM-DD' date in UTC, where every day has 24 hours. */
export const parseDate = (date) => DateTime.fromISO(date, { zone: 'utc' });

/** Returns the 'YYYY-MM-DD' date of `timestamp` (epoch ms) in `timezone`. */
export const getLocalDate = (timestamp, timezone) => toDateTime(timestamp, timezone).toISODate();

export const addDays = (date, dayCount) => parseDate(date).plus({ days: dayCount }).toISODate();

export const countDaysBetween = (startDate, endDate) => (parseDate(endDate) - parseDate(startDate)) / DAY_MS;
