import { getLadderMoves, replayLadder } from '../ladder.js';
import { getResultTotals } from '../points.js';
import { findEntry } from '../standings.js';
import { getLadder, incrementSequence, rankEntries, recordEvent, setLadder } from './draft.js';

// A result is `{ matchId, type, winnerId, loserId, walkover, challengerId }`.
// Its effects are `{ [userId]: { points, fromClassPos, toClassPos } }`.

const NO_LADDER_MOVE = { fromClassPos: null, toClassPos: null };

export const getResultEventId = (matchId) => `result_${matchId}`;

/** Returns the class whose ladder `result` can change: null unless it is a challenge within one class. */
export function findResultClassId(standings, { type, winnerId, loserId }) {
  if (type !== 'challenge') return null;
  const classId = findEntry(standings, winnerId)?.classId ?? null;
  return classId === findEntry(standings, loserId)?.classId ? classId : null;
}

function createEffects(result, moves) {
  const createEffect = (userId) => ({
    points: getResultTotals(result, userId).points,
    ...(moves?.[userId] ?? NO_LADDER_MOVE),
  });
  return { [result.winnerId]: createEffect(result.winnerId), [result.loserId]: createEffect(result.loserId) };
}

/** Subtracts `previousResult` from the players' totals and adds `event.result`. Either can be null. */
function replaceTotals(draft, event, previousResult) {
  const entries = draft.standings.entries.map((entry) => {
    // A member who left and rejoined after `event` restarted at zero, so their totals exclude it.
    if (entry.joinSequence > event.sequence) return entry;
    const added = getResultTotals(event.result, entry.userId);
    const subtracted = getResultTotals(previousResult, entry.userId);
    if (added.points === 0 && subtracted.points === 0) return entry;
    return {
      ...entry,
      points: entry.points + added.points - subtracted.points,
      wins: entry.wins + added.wins - subtracted.wins,
      losses: entry.losses + added.losses - subtracted.losses,
    };
  });
  rankEntries(draft, entries);
}

/** Returns the effects that posting `result` would have. */
export function previewResult(standings, result) {
  const classId = findResultClassId(standings, result);
  return createEffects(result, classId && getLadderMoves(getLadder(standings, classId), result));
}

/** Counts a newly posted `result`, and returns its effects. */
export function applyResult(draft, result) {
  const effects = previewResult(draft.standings, result);
  const id = getResultEventId(result.matchId);
  recordEvent(draft, { id, type: 'result', classId: findResultClassId(draft.standings, result), result });
  replaceTotals(draft, draft.events.get(id), null);
  return effects;
}

function listChangedEffects(events, previousReplay, replay) {
  const serializeMoves = ({ movesByMatchId }, { matchId }) => JSON.stringify(movesByMatchId.get(matchId));
  return events
    .map(({ result }) => result)
    .filter((result) => result && serializeMoves(replay, result) !== serializeMoves(previousReplay, result))
    .map((result) => ({
      matchId: result.matchId,
      effects: createEffects(result, replay.movesByMatchId.get(result.matchId)),
    }));
}

/**
 * Replaces the result of `event` with `result` (null leaves it out) at the same sequence number.
 * `classEvents` are this season's events of `event.classId`, and are unused if that is null.
 * Returns the `effects` of `result`, and `changedMatches`: the other matches whose ladder moves now differ.
 */
export function replaceResult(draft, { event, classEvents, result }) {
  const revisedEvent = { ...event, result };
  draft.events.set(event.id, revisedEvent);
  // The standings document must change whenever an event does, because its precondition guards both.
  incrementSequence(draft);
  replaceTotals(draft, revisedEvent, event.result);
  if (!event.classId) return { effects: result ? createEffects(result, null) : {}, changedMatches: [] };

  const otherEvents = classEvents.filter(({ id }) => id !== event.id);
  const replay = replayLadder([...otherEvents, revisedEvent]);
  setLadder(draft, replay.ladder);
  return {
    effects: result ? createEffects(result, replay.movesByMatchId.get(result.matchId)) : {},
    changedMatches: listChangedEffects(otherEvents, replayLadder(classEvents), replay),
  };
}
