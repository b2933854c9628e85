import {
  getArenaSource,
  getCurrentStandingsSource,
  getMembershipSource,
} from '../../firebase/accountSources.js';
import { fetchSource, subscribeToSource } from '../../firebase/reads.js';
import { subscribeToUserId } from '../../firebase/session.js';

const FLUSH_INTERVAL_MS = 250;

// The app's own listeners on the same documents report every failure.
const ignoreEvent = () => {};

function flushWhileRevoked(firebase, arenaId) {
  let intervalId;
  const unsubscribe = subscribeToSource(firebase, getCurrentStandingsSource(arenaId), {
    onData: ignoreEvent,
    onError() {
      const readUnwatchedDocument = () => fetchSource(firebase, getArenaSource('flush')).catch(ignoreEvent);
      intervalId = setInterval(readUnwatchedDocument, FLUSH_INTERVAL_MS);
    },
  });
  return () => {
    clearInterval(intervalId);
    unsubscribe();
  };
}

/**
 * When a commit revokes a listener, the Firestore emulator can omit the consistency marker that lets the SDK
 * deliver that commit's other changes, such as the ended membership. Reading another document produces one.
 */
export function flushRevocations(firebase) {
  let unsubscribeFromMembership;
  let stopFlushing;
  subscribeToUserId(firebase, (userId) => {
    unsubscribeFromMembership?.();
    stopFlushing?.();
    if (!userId) return;
    unsubscribeFromMembership = subscribeToSource(firebase, getMembershipSource(userId), {
      onData(membership) {
        stopFlushing?.();
        if (membership?.status === 'active') stopFlushing = flushWhileRevoked(firebase, membership.arenaId);
      },
      onError: ignoreEvent,
    });
  });
}
