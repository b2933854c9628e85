import { DateTime } from 'luxon';
import { z } from 'zod';
import { DRAW_SIZES } from './draw.js';
import { dateSchema, idSchema, nameSchema } from './fields.js';
import { timeSchema } from './schedule.js';

export const MAX_CURRENT_TOURNAMENT_COUNT = 40;

/** Statuses of a tournament that is neither finished nor cancelled. */
export const CURRENT_STATUSES = ['open', 'drawn', 'in_progress'];

// A match id is the tournament id plus a suffix, and must also satisfy `idSchema`.
export const tournamentIdSchema = idSchema.max(100, 'That link is not valid.');

export const drawSizeSchema = z.literal(DRAW_SIZES, 'Pick a draw size.');

/** The fields that an organizer enters. `deadlineDate` and `deadlineTime` are in the arena's timezone. */
export const tournamentDetailsSchema = z
  .object({
    name: nameSchema,
    classId: idSchema.nullable(),
    drawSize: drawSizeSchema,
    deadlineDate: dateSchema,
    deadlineTime: timeSchema,
    startDate: dateSchema,
    endDate: dateSchema,
  })
  .refine(({ deadlineDate, startDate }) => deadlineDate <= startDate, {
    path: ['startDate'],
    error: 'The first day can’t be before entries close.',
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'The last day can’t be before the first.',
  });

/** Converts the output of `tournamentDetailsSchema` to the stored fields. */
export const toTournamentFields = ({ deadlineDate, deadlineTime, ...details }, timezone) => ({
  ...details,
  entryDeadline: DateTime.fromISO(`${deadlineDate}T${deadlineTime}`, { zone: timezone }).toMillis(),
});

export const createOpenTournament = (fields, now) => ({
  ...fields,
  status: 'open',
  entriesClosedEarly: false,
  entries: [],
  fixtures: [],
  leaverIds: [],
  championId: null,
  createdAt: now,
  endedAt: null,
});

export const isTournamentCurrent = ({ status }) => CURRENT_STATUSES.includes(status);

export const isEntered = ({ entries }, userId) => entries.some((entry) => entry.userId === userId);

export const areEntriesOpen = ({ status, entriesClosedEarly, entryDeadline }, now) =>
  status === 'open' && !entriesClosedEarly && now <= entryDeadline;

export const isClassEligible = (tournament, classId) =>
  tournament.classId === null || tournament.classId === classId;

/** Returns why a member of `classId` (or null) cannot enter `tournament` at `now`, or null if they can. */
export function getEntryRefusalReason(tournament, classId, now) {
  if (tournament.status === 'cancelled') return 'tournament-cancelled';
  if (!areEntriesOpen(tournament, now)) return 'entries-closed';
  if (!isClassEligible(tournament, classId)) return 'entry-wrong-class';
  return tournament.entries.length >= tournament.drawSize ? 'draw-full' : null;
}

export const addEntry = (tournament, userId, now) => ({
  ...tournament,
  entries: [...tournament.entries, { userId, seed: null, createdAt: now }],
});

export const removeEntry = (tournament, userId) => ({
  ...tournament,
  entries: tournament.entries.filter((entry) => entry.userId !== userId),
});
