import { applyLadderEvent, listClassPositions } from '../ladder.js';
import { compareOverall } from '../points.js';
import { Refusal } from '../refusal.js';
import { findClass, findEntry, listLadder } from '../standings.js';

/**
 * A draft accumulates one transaction's changes. Each change replaces `draft.standings`, which is immutable,
 * and adds the ladder events to store to `draft.events` (id → event).
 */
export const createDraft = (standings) => ({ standings, events: new Map() });

export function requireEntry(draft, userId) {
  const entry = findEntry(draft.standings, userId);
  if (!entry) throw new Refusal('player-not-found');
  return entry;
}

export function requireClass(draft, classId) {
  const playerClass = findClass(draft.standings, classId);
  if (!playerClass) throw new Refusal('class-not-found');
  return playerClass;
}

export function updateStandings(draft, fields) {
  draft.standings = { ...draft.standings, ...fields };
}

export function updateEntry(draft, userId, fields) {
  const { entries } = draft.standings;
  updateStandings(draft, {
    entries: entries.map((entry) => (entry.userId === userId ? { ...entry, ...fields } : entry)),
  });
}

export function incrementSequence(draft) {
  updateStandings(draft, { sequence: draft.standings.sequence + 1 });
  return draft.standings.sequence;
}

const countPositionsGained = (position, nextPosition) =>
  position && nextPosition ? position - nextPosition : 0;

/** Replaces the draft's entries with `entries`, sorted and numbered in overall order. */
export function rankEntries(draft, entries) {
  const rankedEntries = [...entries].sort(compareOverall).map((entry, index) => {
    const overallPos = index + 1;
    if (overallPos === entry.overallPos) return entry;
    return { ...entry, overallPos, overallMove: countPositionsGained(entry.overallPos, overallPos) };
  });
  updateStandings(draft, { entries: rankedEntries });
}

export const getLadder = (standings, classId) =>
  listLadder(standings, classId).map(({ userId, away }) => ({ userId, isAway: away !== null }));

/** Copies the order of `ladder` to the entries of its players. */
export function setLadder(draft, ladder) {
  const classPositions = listClassPositions(ladder);
  const indexByUserId = new Map(ladder.map(({ userId }, index) => [userId, index]));
  const entries = draft.standings.entries.map((entry) => {
    const ladderIndex = indexByUserId.get(entry.userId);
    if (ladderIndex === undefined) return entry;
    const classPos = classPositions[ladderIndex];
    if (ladderIndex === entry.ladderIndex && classPos === entry.classPos) return entry;
    const classMove =
      classPos === entry.classPos ? entry.classMove : countPositionsGained(entry.classPos, classPos);
    return { ...entry, ladderIndex, classPos, classMove };
  });
  updateStandings(draft, { entries });
}

/** Appends `event` to the season's sequence, and applies it to the ladder of `event.classId`, if any. */
export function recordEvent(draft, event) {
  const sequence = incrementSequence(draft);
  const id = event.id ?? `${event.type}_${sequence}`;
  draft.events.set(id, { ...event, id, seasonId: draft.standings.season.id, sequence });
  if (event.classId) setLadder(draft, applyLadderEvent(getLadder(draft.standings, event.classId), event));
}
