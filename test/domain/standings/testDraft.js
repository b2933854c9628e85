import { createStandings, findEntry, listLadder } from '../../../functions/domain/standings.js';
import { createDraft } from '../../../functions/domain/standingsDraft/draft.js';
import { addPlayer } from '../../../functions/domain/standingsDraft/players.js';
import { getResultEventId, replaceResult } from '../../../functions/domain/standingsDraft/results.js';
import { addDays } from '../../../functions/domain/time.js';

export const CLASS_ID = 'upper';
export const OTHER_CLASS_ID = 'lower';
export const SEASON = {
  id: 'spring',
  name: 'Spring',
  startDate: '2027-03-01',
  endDate: '2027-05-31',
  status: 'active',
};

export const getSeasonDate = (dayIndex) => addDays(SEASON.startDate, dayIndex);

export function addTestPlayer(draft, userId, classId = CLASS_ID) {
  addPlayer(draft, { userId, displayName: `Player ${userId}`, classId });
}

/** Returns a draft of an active season, with `userIds` on the ladder of CLASS_ID in that order. */
export function createTestDraft(userIds) {
  const classes = [
    { id: CLASS_ID, name: 'Class A', order: 1 },
    { id: OTHER_CLASS_ID, name: 'Class B', order: 2 },
  ];
  const draft = createDraft(createStandings(SEASON, classes));
  for (const userId of userIds) addTestPlayer(draft, userId);
  return draft;
}

/** Returns the result of a played challenge that the challenger `winnerId` won, unless `fields` differ. */
export const createResult = (winnerId, loserId, fields) => ({
  matchId: `${winnerId}-${loserId}`,
  type: 'challenge',
  winnerId,
  loserId,
  walkover: false,
  challengerId: winnerId,
  ...fields,
});

/** Revises a result as the server does, with `draft.events` as the event store. */
export function reviseTestResult(draft, matchId, result) {
  const event = draft.events.get(getResultEventId(matchId));
  const classEvents = [...draft.events.values()].filter(
    ({ seasonId, classId }) => classId && classId === event.classId && seasonId === event.seasonId,
  );
  return replaceResult(draft, { event, classEvents, result });
}

export const listLadderIds = ({ standings }, classId = CLASS_ID) =>
  listLadder(standings, classId).map(({ userId }) => userId);

/** Returns `{ [userId]: entry[fieldName] }`. */
export const getFieldByUserId = ({ standings }, fieldName) =>
  Object.fromEntries(standings.entries.map((entry) => [entry.userId, entry[fieldName]]));

export function getTotals({ standings }, userId) {
  const { points, wins, losses } = findEntry(standings, userId);
  return { points, wins, losses };
}
