import { z } from 'zod';
import { parseTypedNumber } from '../functions/domain/digits.js';
import { hasSameOrder } from '../functions/domain/lists.js';

/**
 * Applies an unsaved `edit`, which is `{ userIds, baseUserIds }` or null, to the live ladder `liveUserIds`.
 * Players who left are dropped and new ones are appended. `isStale` is true if the ladder changed since the edit began.
 */
export function mergeLadderEdit(edit, liveUserIds) {
  if (!edit) return { userIds: liveUserIds, isDirty: false, isStale: false };
  const liveIds = new Set(liveUserIds);
  const userIds = [...new Set([...edit.userIds, ...liveUserIds])].filter((userId) => liveIds.has(userId));
  const isDirty = !hasSameOrder(userIds, liveUserIds);
  return { userIds, isDirty, isStale: isDirty && !hasSameOrder(edit.baseUserIds, liveUserIds) };
}

export function createPositionSchema(playerCount) {
  const message = `Enter a number from 1 to ${playerCount}.`;
  return z.object({
    position: z.preprocess(parseTypedNumber, z.int(message).min(1, message).max(playerCount, message)),
  });
}
