import { Refusal } from '../../domain/refusal.js';

/** Converts a snapshot to `{ id, ...fields }`, or to null if the document does not exist. */
export const toDocument = (snapshot) => (snapshot.exists ? { ...snapshot.data(), id: snapshot.id } : null);

export const getUserRef = ({ db }, userId) => db.collection('users').doc(userId);

export const getMembershipRef = ({ db }, userId) => db.collection('memberships').doc(userId);

export const getArenaRef = ({ db }, arenaId) => db.collection('arenas').doc(arenaId);

/** Returns the subcollection `collectionName` of `context.arena`. */
export const getArenaCollection = (context, collectionName) =>
  getArenaRef(context, context.arena.id).collection(collectionName);

/** Reads and locks a document of `context.arena`. Refuses with 'not-found' if it does not exist. */
export async function requireArenaDocument(context, collectionName, documentId) {
  const document = await context.transaction.getDocument(
    getArenaCollection(context, collectionName).doc(documentId),
  );
  if (!document) throw new Refusal('not-found');
  return document;
}
