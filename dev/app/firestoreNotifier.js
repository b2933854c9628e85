import { collection, onSnapshot, query, where } from 'firebase/firestore';
import { subscribeToUserId } from '../../firebase/session.js';

function subscribeToNotifications({ db }, { userId, startTime }, onMessage) {
  return onSnapshot(
    query(collection(db, 'users', userId, 'notifications'), where('createdAt', '>=', startTime)),
    (snapshot) => {
      for (const change of snapshot.docChanges()) {
        const { arenaId, type, params } = change.doc.data();
        if (change.type === 'added') onMessage({ userId, arenaId, type, params });
      }
    },
    (error) => console.warn('The notifications listener stopped', error),
  );
}

/** A Notifier that delivers the signed-in user's new events from Firestore while the app is open. */
export function createFirestoreNotifier({ firebase }) {
  const handlers = new Set();
  const dispatchMessage = (message) => handlers.forEach((handler) => handler(message));
  let subscription = null;

  subscribeToUserId(firebase, (userId) => {
    if (subscription?.userId === userId) return;
    subscription?.unsubscribe();
    subscription = null;
  });

  return {
    async register() {
      const startTime = Date.now();
      await firebase.auth.authStateReady();
      const userId = firebase.auth.currentUser?.uid;
      if (!userId || subscription) return;
      subscription = {
        userId,
        unsubscribe: subscribeToNotifications(firebase, { userId, startTime }, dispatchMessage),
      };
    },

    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
  };
}
