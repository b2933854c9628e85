import { findClass } from '../functions/domain/standings.js';
import { formatDateWithYear, formatDayAndMonth } from '../functions/domain/timeLabels.js';
import { areEntriesOpen } from '../functions/domain/tournaments.js';

export const ALL_CLASSES_LABEL = 'All classes';

const ROUND_NAMES_BY_PLAYER_COUNT = { 2: 'Final', 4: 'Semi-final', 8: 'Quarter-final' };

const STATUS_LABELS = {
  drawn: { label: 'Drawn', tone: 'green' },
  in_progress: { label: 'In progress', tone: 'green' },
  finished: { label: 'Finished', tone: 'gray' },
  cancelled: { label: 'Cancelled', tone: 'red' },
};

export function formatRoundName(drawSize, round) {
  const playerCount = drawSize / 2 ** (round - 1);
  return ROUND_NAMES_BY_PLAYER_COUNT[playerCount] ?? `Round of ${playerCount}`;
}

/** Returns 'Spring Open · Semi-final' for a match or a fixture, or 'Tournament' if `tournament` is not loaded. */
export const formatFixtureLabel = (tournament, { round }) =>
  tournament ? `${tournament.name} · ${formatRoundName(tournament.drawSize, round)}` : 'Tournament';

export const formatTournamentDates = ({ startDate, endDate }) =>
  startDate === endDate
    ? formatDateWithYear(endDate)
    : `${formatDayAndMonth(startDate)} – ${formatDateWithYear(endDate)}`;

export function formatTournamentClass({ classId }, standings) {
  if (!classId) return ALL_CLASSES_LABEL;
  return findClass(standings, classId)?.name ?? 'Former class';
}

/** Returns the `label` and `tone` of the status pill. */
export function describeTournamentStatus(tournament, now) {
  if (tournament.status !== 'open') return STATUS_LABELS[tournament.status];
  if (!areEntriesOpen(tournament, now)) return { label: 'Awaiting the draw', tone: 'yellow' };
  if (tournament.entries.length >= tournament.drawSize) return { label: 'Full', tone: 'yellow' };
  return { label: 'Entries open', tone: 'green' };
}
