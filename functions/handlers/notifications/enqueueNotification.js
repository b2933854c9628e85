import { DAY_MS } from '../../domain/time.js';
import { getUserRef } from '../core/documents.js';

const RETENTION_MS = 7 * DAY_MS;

export const getNotificationCollection = (context, userId) =>
  getUserRef(context, userId).collection('notifications');

/**
 * Writes an event for `userId` in the caller's transaction, so that it is delivered only after a commit.
 * `params` holds ids and numbers, never a person's name.
 */
export function enqueueNotification(context, { userId, type, params }) {
  const { transaction, arena, now } = context;
  transaction.create(getNotificationCollection(context, userId).doc(), {
    userId,
    arenaId: arena.id,
    type,
    params,
    status: 'pending',
    leasedUntil: 0,
    createdAt: now,
    expiresAt: now + RETENTION_MS,
  });
}
