import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useAccount, useMember } from '../../context/AccountContext.js';
import { useIsOffline } from '../../context/ConnectivityContext.js';
import { useServices } from '../../context/ServicesContext.js';
import {
  describeNotification,
  getNotificationTopic,
  isNotificationMuted,
} from '../../functions/domain/notifications.js';

/** Connects the Notifier, if there is one, and calls `onNotice(message, { title, body })` for each unmuted message. */
export function useNotices(onNotice) {
  const { notifier } = useServices();
  const { profile } = useAccount();
  const member = useMember();
  const isOffline = useIsOffline();
  const queryClient = useQueryClient();
  const isReady = Boolean(member && profile);

  const handleMessage = useEffectEvent((message) => {
    // A message can outlive a sign-out or a change of arena.
    if (!isReady || message.userId !== member.userId || message.arenaId !== member.arenaId) return;
    // Live queries are already current, so this refetches only the one-time and paged queries in use.
    queryClient.invalidateQueries();
    if (!getNotificationTopic(message.type) || isNotificationMuted(profile, message.type, 'push')) return;
    const actorName = member.getPlayerName(message.params.actorId);
    onNotice(message, describeNotification(message, { arena: member.arena, actorName }));
  });

  useEffect(() => notifier?.onMessage((message) => handleMessage(message)), [notifier]);

  const shouldRegister = isReady && !isOffline && !profile.mutedNotifications.includes('push');
  useEffect(() => {
    // The app works without push, and registers again at the next launch or reconnection.
    if (shouldRegister)
      notifier?.register().catch((error) => console.warn('Notifier.register() failed', error));
  }, [notifier, shouldRegister]);
}
