import { DAY_MS } from '../../domain/time.js';

const RETENTION_MS = 7 * DAY_MS;

/**
 * Writes an event for `userId` in the caller's transaction, so that it is delivered only after a commit.
 * `params` holds ids and numbers, never a person's name.
 */
export function enqueueNotification({ db, transaction, arena, now }, { userId, type, params }) {
  transaction.create(db.collection('notifications').doc(), {
    userId,
    arenaId: arena.id,
    type,
    params,
    status: 'pending',
    createdAt: now,
    expiresAt: now + RETENTION_MS,
  });
}
