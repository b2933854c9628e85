import { describeNotification, isNotificationMuted } from '../../domain/notifications.js';
import { FORMER_PLAYER_NAME } from '../../domain/text.js';
import { getArenaRef, getMembershipRef, getUserRef, toDocument } from '../core/documents.js';

/**
 * Returns `{ title, body, arena }` with current names, or null if `notification` must not be sent on
 * `channel`: its recipient muted it, or is no longer a member.
 */
export async function resolveNotification(context, notification, channel) {
  const { userId, arenaId, type, params } = notification;
  const snapshots = await context.db.getAll(
    getArenaRef(context, arenaId),
    getUserRef(context, userId),
    ...[userId, params.actorId].filter(Boolean).map((memberId) => getMembershipRef(context, memberId)),
  );
  const [arena, profile, recipient, actor] = snapshots.map(toDocument);
  const isActiveMember = (membership) => membership?.status === 'active' && membership.arenaId === arenaId;
  if (!profile || !isActiveMember(recipient) || isNotificationMuted(profile, type, channel)) return null;

  const actorName = isActiveMember(actor) ? actor.displayName : FORMER_PLAYER_NAME;
  return { ...describeNotification(notification, { arena, actorName }), arena };
}
