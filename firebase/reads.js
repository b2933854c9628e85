import {
  collection,
  doc,
  documentId,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  startAfter,
  where,
} from 'firebase/firestore';

/*
 * A source describes a read as plain JSON, so it also serves as the cache key:
 *   { path: ['arenas', arenaId] } reads a document as `{ id, ...fields }`, or null.
 *   { path: ['arenas'], filters: [[field, operator, value]], order: [[field, direction]], limit } reads an array.
 * A source that lists copies names the collection of their originals in `originalPath`.
 */

export const isDocumentSource = (source) => source.path.length % 2 === 0;

const toDocument = (snapshot) => (snapshot.exists() ? { ...snapshot.data(), id: snapshot.id } : null);

const toData = (source, snapshot) =>
  isDocumentSource(source) ? toDocument(snapshot) : snapshot.docs.map(toDocument);

function createReference(db, source) {
  if (isDocumentSource(source)) return doc(db, ...source.path);
  const { path, filters = [], order = [] } = source;
  if (!source.limit) throw new Error(`A collection source requires a limit: path=${path.join('/')}`);
  return query(
    collection(db, ...path),
    ...filters.map((filter) => where(...filter)),
    ...order.map((ordering) => orderBy(...ordering)),
    limit(source.limit),
  );
}

// Offline, the default getters resolve empty from the SDK's cache, which would overwrite the persisted cache.
export async function fetchSource({ db }, source) {
  const getFromServer = isDocumentSource(source) ? getDocFromServer : getDocsFromServer;
  return toData(source, await getFromServer(createReference(db, source)));
}

/** Reads the page of an ordered `source` that follows `lastDocument`, or the first page if that is null. */
export async function fetchPage({ db }, source, lastDocument) {
  const [, direction] = source.order.at(-1);
  const constraints = [orderBy(documentId(), direction)];
  if (lastDocument)
    constraints.push(startAfter(...source.order.map(([field]) => lastDocument[field]), lastDocument.id));
  return toData(source, await getDocsFromServer(query(createReference(db, source), ...constraints)));
}

/** Calls `onData` with each state that the server confirmed. Returns the unsubscribe function. */
export function subscribeToSource({ db }, source, { onData, onError }) {
  return onSnapshot(
    createReference(db, source),
    { includeMetadataChanges: true },
    (snapshot) => {
      if (!snapshot.metadata.fromCache) onData(toData(source, snapshot));
    },
    onError,
  );
}
