import { countDaysBetween, DAY_MS, getLocalDate, HOUR_MS, MINUTE_MS, parseDate, toDateTime } from './time.js';

// Labels use luxon's numeric fields, because its localized names can be null on iOS Hermes.
const WEEKDAY_NAMES = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];
const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];
const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

const abbreviateName = (name) => name.slice(0, 3);
const padNumber = (value) => String(value).padStart(2, '0');

export const formatWeekday = (date) => WEEKDAY_NAMES[parseDate(date).weekday - 1];
export const formatShortWeekday = (date) => abbreviateName(formatWeekday(date));
export const formatMonth = (date) => MONTH_NAMES[parseDate(date).month - 1];

/** '2027-03-17' → '17 Mar' */
export const formatDayAndMonth = (date) => `${parseDate(date).day} ${abbreviateName(formatMonth(date))}`;

/** '2027-03-17' → 'Wed 17 Mar' */
export const formatShortDate = (date) => `${formatShortWeekday(date)} ${formatDayAndMonth(date)}`;

/** '2027-03-17' → 'Wednesday 17 March' */
export const formatLongDate = (date) => `${formatWeekday(date)} ${parseDate(date).day} ${formatMonth(date)}`;

/** '2027-03-17' → '17 Mar 2027' */
export const formatDateWithYear = (date) => `${formatDayAndMonth(date)} ${parseDate(date).year}`;

/** Returns 'Yesterday', 'Today', 'Tomorrow' or the short date. */
export const formatRelativeDate = (date, today) =>
  RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ?? formatShortDate(date);

/** Returns 'HH:mm' in `timezone`. */
export function formatTime(timestamp, timezone) {
  const { hour, minute } = toDateTime(timestamp, timezone);
  return `${padNumber(hour)}:${padNumber(minute)}`;
}

export const formatTimeRange = ({ start, end }, timezone) =>
  `${formatTime(start, timezone)}–${formatTime(end, timezone)}`;

/** Returns a label such as 'Thu 18 Mar, 19:00'. */
export const formatDateTime = (timestamp, timezone) =>
  `${formatShortDate(getLocalDate(timestamp, timezone))}, ${formatTime(timestamp, timezone)}`;

/** Returns '12 min', '41 h' or '13 days'. */
export function formatDuration(durationMs) {
  if (durationMs < HOUR_MS) return `${Math.max(1, Math.floor(durationMs / MINUTE_MS))} min`;
  if (durationMs < 4 * DAY_MS) return `${Math.floor(durationMs / HOUR_MS)} h`;
  return `${Math.round(durationMs / DAY_MS)} days`;
}
