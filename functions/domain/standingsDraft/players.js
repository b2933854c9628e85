import { EMPTY_TOTALS } from '../points.js';
import {
  incrementSequence,
  rankEntries,
  recordEvent,
  requireClass,
  requireEntry,
  updateEntry,
  updateStandings,
} from './draft.js';

const NO_CLASS_FIELDS = { classId: null, ladderIndex: null, classPos: null, classMove: 0 };

/** Moves `userId` to the bottom of `classId`, or out of every ladder if `classId` is null. */
export function setPlayerClass(draft, userId, classId) {
  const entry = requireEntry(draft, userId);
  if (classId) requireClass(draft, classId);
  if (entry.classId === classId) return;
  if (entry.classId) recordEvent(draft, { type: 'leave', classId: entry.classId, userId });
  updateEntry(draft, userId, NO_CLASS_FIELDS);
  if (!classId) return;
  recordEvent(draft, { type: 'join', classId, userId, isAway: entry.away !== null });
  updateEntry(draft, userId, { classId });
}

/** Adds a member with no points. The order of calls is the "earlier membership" of the overall order. */
export function addPlayer(draft, { userId, displayName, classId }) {
  const entry = {
    userId,
    displayName,
    ...EMPTY_TOTALS,
    ...NO_CLASS_FIELDS,
    overallPos: null,
    overallMove: 0,
    joinSequence: incrementSequence(draft),
    awayDayCount: 0,
    away: null,
  };
  rankEntries(draft, [...draft.standings.entries, entry]);
  setPlayerClass(draft, userId, classId);
}

export function addOrganizer(draft, userId) {
  updateStandings(draft, { organizerIds: [...draft.standings.organizerIds, userId] });
}

export function removePlayer(draft, userId) {
  setPlayerClass(draft, userId, null);
  updateStandings(draft, { organizerIds: draft.standings.organizerIds.filter((id) => id !== userId) });
  const remainingEntries = draft.standings.entries.filter((entry) => entry.userId !== userId);
  rankEntries(draft, remainingEntries);
}

export function renamePlayer(draft, userId, displayName) {
  updateEntry(draft, userId, { displayName });
}
