import { QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useServices } from '../context/ServicesContext.js';
import { openPersistedCache } from '../device/persistedCache.js';
import { signOutUser, subscribeToUserId } from '../firebase/session.js';

const USER_ID_KEY = 'signedInUserId';

// networkMode 'always' makes an offline write fail at once. The default queues it.
const QUERY_DEFAULTS = {
  queries: { gcTime: Infinity, networkMode: 'always', retry: false },
  mutations: { networkMode: 'always', gcTime: 0 },
};

const createSession = (userId) => ({
  userId,
  queryClient: new QueryClient({ defaultOptions: QUERY_DEFAULTS }),
  persistedCache: userId ? openPersistedCache(userId) : null,
});

/**
 * Returns `{ userId, queryClient, persistedCache }`, or null while the user is being determined.
 * The session starts from that id, because Auth takes up to a minute to start on an unresponsive network.
 */
export function useSession() {
  const { firebase, secureStore } = useServices();
  const [session, setSession] = useState(null);
  const [authUserId, setAuthUserId] = useState(undefined);

  useEffect(() => {
    secureStore
      .getItem(USER_ID_KEY)
      .catch(() => null)
      .then((storedUserId) => setSession(createSession(storedUserId)));
  }, [secureStore]);

  useEffect(() => subscribeToUserId(firebase, setAuthUserId), [firebase]);

  const isOutdated = session !== null && authUserId !== undefined && authUserId !== session.userId;

  useEffect(() => {
    if (!isOutdated) return;
    Promise.allSettled([
      session.persistedCache?.deleteCache(),
      authUserId ? secureStore.setItem(USER_ID_KEY, authUserId) : secureStore.removeItem(USER_ID_KEY),
    ]).then(() => setSession(createSession(authUserId)));
  }, [isOutdated, session, authUserId, secureStore]);

  return isOutdated ? null : session;
}

/** Returns a function that signs out. `useSession` then deletes the persisted cache. */
export function useSignOut() {
  const { firebase } = useServices();
  return () => signOutUser(firebase);
}
