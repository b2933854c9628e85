import { hasSameItems, hasSameOrder } from '../lists.js';
import { Refusal } from '../refusal.js';
import { getLadder, recordEvent, requireClass } from './draft.js';

/** Returns the indexes of a longest increasing subsequence of `values`. */
function findLongestIncreasingIndexes(values) {
  const lengths = values.map(() => 1);
  const previousIndexes = values.map(() => -1);
  for (let index = 0; index < values.length; index++) {
    for (let previousIndex = 0; previousIndex < index; previousIndex++) {
      if (values[previousIndex] < values[index] && lengths[previousIndex] >= lengths[index]) {
        lengths[index] = lengths[previousIndex] + 1;
        previousIndexes[index] = previousIndex;
      }
    }
  }

  const indexes = new Set();
  for (let index = lengths.indexOf(Math.max(...lengths)); index !== -1; index = previousIndexes[index]) {
    indexes.add(index);
  }
  return indexes;
}

/**
 * Returns `{ userId, index }` placements that turn `currentIds` into `userIds`: one for each of `movedUserIds`,
 * and the fewest others. Others are needed if the ladder changed during the edit.
 */
function findPlacements(currentIds, userIds, movedUserIds) {
  const currentIndexById = new Map(currentIds.map((userId, index) => [userId, index]));
  const movedIds = new Set(movedUserIds);
  const otherIds = userIds.filter((userId) => !movedIds.has(userId));
  const orderedIndexes = findLongestIncreasingIndexes(otherIds.map((userId) => currentIndexById.get(userId)));
  const unmovedIds = new Set(otherIds.filter((userId, index) => orderedIndexes.has(index)));
  return userIds.map((userId, index) => ({ userId, index })).filter(({ userId }) => !unmovedIds.has(userId));
}

/**
 * Orders the ladder of `classId` as `userIds`, provided that it is still in the order `expectedUserIds`.
 * The event holds only the moved players, so a later dispute still reverses an earlier swap between others.
 */
export function setLadderOrder(draft, { classId, userIds, movedUserIds, expectedUserIds }) {
  requireClass(draft, classId);
  const currentIds = getLadder(draft.standings, classId).map(({ userId }) => userId);
  if (hasSameOrder(currentIds, userIds)) return;
  if (!hasSameOrder(currentIds, expectedUserIds) || !hasSameItems(currentIds, userIds)) {
    throw new Refusal('ladder-changed');
  }
  recordEvent(draft, {
    type: 'arrange',
    classId,
    placements: findPlacements(currentIds, userIds, movedUserIds),
  });
}
