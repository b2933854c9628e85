import { Refusal } from '../../domain/refusal.js';

/** Converts a snapshot to `{ id, ...fields }`, or to null if the document does not exist. */
export const toDocument = (snapshot) => (snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null);

export const getUserRef = ({ db }, userId) => db.collection('users').doc(userId);

export const getMembershipRef = ({ db }, userId) => db.collection('memberships').doc(userId);

export const getArenaRef = ({ db }, arenaId) => db.collection('arenas').doc(arenaId);

/** Returns the id of the arena that holds the document `ref`. */
export const getArenaId = (ref) => ref.path.split('/')[1];

/** Returns the subcollection `collectionName` of `context.arena`. */
export const getArenaCollection = (context, collectionName) =>
  getArenaRef(context, context.arena.id).collection(collectionName);

/** Returns the collection `collectionName` of the player `userId` in `context.arena`. */
export const getPlayerCollection = (context, userId, collectionName) =>
  getArenaCollection(context, 'players').doc(userId).collection(collectionName);

/** Reads and locks `ref`. Refuses with 'not-found' if it does not exist. */
export async function requireDocument(context, ref) {
  const document = await context.transaction.getDocument(ref);
  if (!document) throw new Refusal('not-found');
  return document;
}

export const requireArenaDocument = (context, collectionName, documentId) =>
  requireDocument(context, getArenaCollection(context, collectionName).doc(documentId));
