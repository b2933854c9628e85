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
import { addPlayer } from '../../domain/standingsDraft/players.js';
import { getResultEventId, replaceResult } from '../../domain/standingsDraft/results.js';
import { getLocalDate } from '../../domain/time.js';
import { getArenaCollection, toDocument } from '../core/documents.js';

export const getStandingsRef = (context, standingsId = CURRENT_STANDINGS_ID) =>
  getArenaCollection(context, 'standings').doc(standingsId);

export const getSeasonRef = (context, seasonId) => getArenaCollection(context, 'seasons').doc(seasonId);

export const getArenaDate = ({ now, arena }) => getLocalDate(now, arena.timezone);

const getEventCollection = (context) => getArenaCollection(context, 'ladderEvents');

function writeEvents(context, draft) {
  for (const { id, ...event } of draft.events.values()) {
    context.transaction.set(getEventCollection(context).doc(id), event);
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

async function readResultEvent(context, draft, matchId) {
  const eventId = getResultEventId(matchId);
  return draft.events.get(eventId) ?? toDocument(await getEventCollection(context).doc(eventId).get());
}

async function readClassEvents(context, draft, classId) {
  const snapshot = await getEventCollection(context)
    .where('seasonId', '==', draft.standings.season.id)
    .where('classId', '==', classId)
    .get();
  const storedEvents = snapshot.docs.map(toDocument).filter(({ id }) => !draft.events.has(id));
  return [...storedEvents, ...draft.events.values()].filter((event) => event.classId === classId);
}

/**
 * Replaces the counted result of `matchId` with `result` (null leaves it out), replays its class's ladder, and
 * updates `effects` on the other matches whose move changed. Returns the effects of `result`.
 */
export async function reviseResult(context, draft, matchId, result) {
  const { season } = draft.standings;
  const event = await readResultEvent(context, draft, matchId);
  if (season.status !== 'active' || event.seasonId !== season.id) throw new Refusal('season-closed');

  const classEvents = event.classId ? await readClassEvents(context, draft, event.classId) : [];
  const { effects, changedMatches } = replaceResult(draft, { event, classEvents, result });
  for (const match of changedMatches) {
    const matchRef = getArenaCollection(context, 'matches').doc(match.matchId);
    context.transaction.update(matchRef, { effects: match.effects });
  }
  return effects;
}
