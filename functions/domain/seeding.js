import { listLadder } from './standings.js';

/**
 * Returns the entries of `tournament` in seed order, with `seed` set. A class event follows the ladder, then
 * overall position for entrants who changed class after entering. An open event follows overall position.
 */
export function seedEntries({ classId, entries }, standings) {
  const ladder = classId ? listLadder(standings, classId) : [];
  const rankedIds = [...ladder, ...standings.entries].map(({ userId }) => userId);
  return [...entries]
    .sort((first, second) => rankedIds.indexOf(first.userId) - rankedIds.indexOf(second.userId))
    .map((entry, index) => ({ ...entry, seed: index + 1 }));
}
