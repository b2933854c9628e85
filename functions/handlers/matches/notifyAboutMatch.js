import { enqueueNotification } from '../notifications/enqueueNotification.js';

/** Notifies each of `userIds` once, except the caller. */
export function notifyAboutMatch(context, match, { type, userIds = match.playerIds, params }) {
  for (const userId of new Set(userIds)) {
    if (userId === context.userId) continue;
    enqueueNotification(context, {
      userId,
      type,
      params: { matchId: match.id, actorId: context.userId, ...params },
    });
  }
}
