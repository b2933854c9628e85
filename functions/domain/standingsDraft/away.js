import { countAwayDays, MAX_AWAY_DAY_COUNT } from '../away.js';
import { Refusal } from '../refusal.js';
import { recordEvent, requireEntry, updateEntry } from './draft.js';

/** Sets `userId` away from `today`. For a player who is already away, changes only `until`. */
export function startAbsence(draft, userId, { today, until }) {
  const { classId, away } = requireEntry(draft, userId);
  if (until && until <= today) throw new Refusal('return-date-passed');
  if (!away && classId) recordEvent(draft, { type: 'away', classId, userId });
  updateEntry(draft, userId, { away: { since: away?.since ?? today, until } });
}

export function endAbsence(draft, userId, today) {
  const entry = requireEntry(draft, userId);
  if (!entry.away) return;
  const isSeasonActive = draft.standings.season.status === 'active';
  const awayDayCount = isSeasonActive ? countAwayDays(entry, today) : 0;
  if (entry.classId) {
    const isDemoted = awayDayCount > MAX_AWAY_DAY_COUNT;
    recordEvent(draft, { type: 'back', classId: entry.classId, userId, isDemoted });
  }
  updateEntry(draft, userId, { away: null, awayDayCount });
}

/** Ends the absences of `entries` in ladder order, so that demoted players keep their relative order. */
export function endAbsences(draft, entries, today) {
  for (const { userId } of [...entries].sort((a, b) => a.ladderIndex - b.ladderIndex)) {
    endAbsence(draft, userId, today);
  }
}

export function endDueAbsences(draft, today) {
  const dueEntries = draft.standings.entries.filter(({ away }) => away?.until && away.until <= today);
  endAbsences(draft, dueEntries, today);
}
