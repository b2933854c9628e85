import { getCourtName } from '../functions/domain/schedule.js';
import { formatCount } from '../functions/domain/text.js';
import { getLocalDate, parseDate } from '../functions/domain/time.js';
import {
  formatDateWithYear,
  formatRelativeDate,
  formatTimeRange,
  formatWeekday,
} from '../functions/domain/timeLabels.js';

const MAX_LISTED_COURT_COUNT = 3;

/** Returns a label such as 'Tomorrow, 18:00–19:00'. A slot of an earlier year shows that year. */
export function formatSlot(slot, timezone, now) {
  const [date, today] = [slot.start, now].map((timestamp) => getLocalDate(timestamp, timezone));
  const isEarlierYear = parseDate(date).year < parseDate(today).year;
  return `${isEarlierYear ? formatDateWithYear(date) : formatRelativeDate(date, today)}, ${formatTimeRange(slot, timezone)}`;
}

export const formatBlockCourts = ({ courtIds }, arena) =>
  courtIds === null ? 'All courts' : courtIds.map((courtId) => getCourtName(arena, courtId)).join(', ');

/** As `formatBlockCourts`, but counts the courts if there are many. */
export const summarizeBlockCourts = (block, arena) =>
  block.courtIds?.length > MAX_LISTED_COURT_COUNT
    ? formatCount(block.courtIds.length, 'court')
    : formatBlockCourts(block, arena);

export const formatSeries = ({ dates }) =>
  `Every ${formatWeekday(dates[0])} until ${formatDateWithYear(dates.at(-1))}`;
