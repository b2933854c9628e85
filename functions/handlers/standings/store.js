import { randomUUID } from 'node:crypto';
import { Refusal } from '../../domain/refusal.js';
import { getNextSeasonDates } from '../../domain/seasons.js';
import {
  createStandings,
  CURRENT_STANDINGS_ID,
  decodeStandings,
  encodeStandings,
} from '../../domain/standings.js';
import { createDraft } from '../../domain/standingsDraft/draft.js';
import { addOrganizer, addPlayer } from '../../domain/standingsDraft/players.js';
import { getResultEventId, replaceResult } from '../../domain/standingsDraft/results.js';
import { getLocalDate } from '../../domain/time.js';
import { getArenaCollection, toDocument } from '../core/documents.js';

export const getStandingsRef = (context, standingsId = CURRENT_STANDINGS_ID) =>
  getArenaCollection(context, 'standings').doc(standingsId);

export const getSeasonRef = (context, seasonId) => getArenaCollection(context, 'seasons').doc(seasonId);

export const getArenaDate = ({ now, arena }) => getLocalDate(now, arena.timezone);

// A result that moves no ladder has a null `classId`.
const getEventCollection = (context, { seasonId, classId }) =>
  getArenaCollection(context, 'ladders')
    .doc(`${seasonId}:${classId ?? ''}`)
    .collection('ladderEvents');

function writeEvents(context, draft) {
  for (const { id, ...event } of draft.events.values()) {
    context.transaction.set(getEventCollection(context, event).doc(id), event);
  }
}

export function writeSeason(context, { id, ...season }) {
  context.transaction.set(getSeasonRef(context, id), season);
}

/** Writes the standings of the new `context.arena`: an active season, and one class that holds `founder`. */
export function createInitialStandings(context, { founder }) {
  const season = {
    id: randomUUID(),
    name: 'Season 1',
    ...getNextSeasonDates([], getArenaDate(context)),
    status: 'active',
  };
  const classId = randomUUID();
  const draft = createDraft(createStandings(season, [{ id: classId, name: 'Class A', order: 1 }]));
  addPlayer(draft, { ...founder, classId });
  addOrganizer(draft, founder.userId);

  context.transaction.create(getStandingsRef(context), encodeStandings(draft.standings));
  writeSeason(context, season);
  writeEvents(context, draft);
  return { classId };
}

/** Reads and locks the current standings, for a command that does not change them. */
export const readStandings = async (context) =>
  decodeStandings(await context.transaction.getDocument(getStandingsRef(context)));

/**
 * Reads the current standings without a lock, because concurrent transactions that lock and then write one
 * document deadlock. The precondition in saveStandingsDraft detects a concurrent change instead.
 */
export async function loadStandingsDraft(context) {
  const snapshot = await getStandingsRef(context).get();
  return { ...createDraft(decodeStandings(snapshot.data())), updateTime: snapshot.updateTime };
}

/** Writes `draft`. Call it at most once per transaction. */
export function saveStandingsDraft(context, draft) {
  context.transaction.update(getStandingsRef(context), encodeStandings(draft.standings), {
    lastUpdateTime: draft.updateTime,
  });
  writeEvents(context, draft);
}

/** Loads a draft, passes it to `applyChange`, and saves it. */
export async function changeStandings(context, applyChange) {
  const draft = await loadStandingsDraft(context);
  await applyChange(draft);
  saveStandingsDraft(context, draft);
}

/**
 * Replaces the counted result of `match` with `result` (null leaves it out), and replays its class's ladder.
 * `draft` must have no unsaved event. Returns what `replaceResult` does.
 */
export async function reviseResult(
  context,
  draft,
  { id: matchId, seasonId, ladderClassId: classId },
  result,
) {
  const { season } = draft.standings;
  if (season.status !== 'active' || seasonId !== season.id) throw new Refusal('season-closed');

  const collection = getEventCollection(context, { seasonId, classId });
  const eventId = getResultEventId(matchId);
  const snapshots = classId ? (await collection.get()).docs : [await collection.doc(eventId).get()];
  const classEvents = snapshots.map(toDocument);
  return replaceResult(draft, { event: classEvents.find(({ id }) => id === eventId), classEvents, result });
}
