import { formatCount } from '../functions/domain/text.js';
import { countDaysBetween } from '../functions/domain/time.js';
import { formatDateWithYear, formatDayAndMonth } from '../functions/domain/timeLabels.js';

export const formatRecord = ({ wins, losses }) => `${wins}–${losses}`;

export const formatSpokenRecord = ({ wins, losses }) =>
  `${formatCount(wins, 'win')}, ${formatCount(losses, 'loss', 'losses')}`;

/** Returns 'up 2' or 'down 1', or null if `move` is 0. */
export function formatSpokenMove(move) {
  if (move === 0) return null;
  return move > 0 ? `up ${move}` : `down ${-move}`;
}

export const formatAway = ({ until }) => (until ? `Away to ${formatDayAndMonth(until)}` : 'Away');

export const formatSeasonDates = ({ startDate, endDate }) =>
  `${formatDateWithYear(startDate)} – ${formatDateWithYear(endDate)}`;

export function formatSeasonProgress({ status, endDate }, today) {
  if (status === 'closed') return 'Closed';
  const dayCount = countDaysBetween(today, endDate);
  if (dayCount < 0) return 'Ended';
  return dayCount === 0 ? 'Last day' : `${formatCount(dayCount, 'day')} left`;
}

/** Returns a `{ value, label }` for each class, after one labelled `nullLabel` whose value is null. */
export const listClassOptions = (standings, nullLabel) => [
  { value: null, label: nullLabel },
  ...standings.classes.map(({ id, name }) => ({ value: id, label: name })),
];

export const formatPlayerCount = (standings, classId) =>
  formatCount(standings.entries.filter((entry) => entry.classId === classId).length, 'player');
