import { disableNetwork, doc, enableNetwork, onSnapshot } from 'firebase/firestore';
import { getProfileSource } from './accountSources.js';

/** Reports whether Firestore is connected. The SDK exposes that only as a listener's `fromCache`. */
export const subscribeToConnection = ({ db }, userId, onChange) =>
  onSnapshot(
    doc(db, ...getProfileSource(userId).path),
    { includeMetadataChanges: true },
    (snapshot) => onChange(!snapshot.metadata.fromCache),
    () => onChange(false),
  );

/** Reconnects now. The SDK's own backoff can reach a minute. */
export async function restartConnection({ db }) {
  await disableNetwork(db);
  await enableNetwork(db);
}
