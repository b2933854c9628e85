import { EMPTY_TOTALS } from '../points.js';
import { Refusal } from '../refusal.js';
import { endAbsences } from './away.js';
import { createDraft, getLadder, rankEntries, recordEvent, updateStandings } from './draft.js';

const resetEntry = (entry, today) => ({
  ...entry,
  ...EMPTY_TOTALS,
  overallPos: null,
  classMove: 0,
  awayDayCount: 0,
  away: entry.away && { ...entry.away, since: today },
});

/** Makes the upcoming `season` active from `today`, at zero points, with the ladders carried over. */
export function beginSeason(draft, season, today) {
  const currentSeason = draft.standings.season;
  if (currentSeason.status === 'active') throw new Refusal('season-running', { name: currentSeason.name });
  if (season.endDate < today) throw new Refusal('season-dates-passed');

  updateStandings(draft, { season: { ...season, startDate: today, status: 'active' } });
  const entries = draft.standings.entries.map((entry) => resetEntry(entry, today));
  rankEntries(draft, entries);
  for (const { id: classId } of draft.standings.classes) {
    recordEvent(draft, { type: 'start', classId, players: getLadder(draft.standings, classId) });
  }
}

/** Closes the active season on `today`. Away players count as returning on that date. */
export function finishSeason(draft, today) {
  const { season, entries } = draft.standings;
  const awayEntries = entries.filter(({ away }) => away);
  endAbsences(draft, awayEntries, today);
  const endDate = today < season.endDate ? today : season.endDate;
  updateStandings(draft, { season: { ...season, endDate, status: 'closed' } });
}

export function previewFinalStandings(standings, today) {
  const draft = createDraft(standings);
  finishSeason(draft, today);
  return draft.standings;
}
