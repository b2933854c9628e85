import { toDocument } from '../../functions/handlers/core/documents.js';

async function callFirestoreApi({ projectId }, methodName, body) {
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${projectId}/databases/(default)/documents:${methodName}`,
    { method: 'POST', headers: { Authorization: 'Bearer owner' }, body: JSON.stringify(body) },
  );
  if (!response.ok) throw new Error(`Firestore ${methodName} failed: status=${response.status}`);
  return response.json();
}

/** Returns every document of the backend's project, in the REST API's form: `{ name, fields }`. */
export async function dumpDatabase(backend) {
  const results = await callFirestoreApi(backend, 'runQuery', {
    structuredQuery: { from: [{ allDescendants: true }] },
  });
  return results.flatMap(({ document }) =>
    document ? { name: document.name, fields: document.fields } : [],
  );
}

/** Returns every document of the backend's project as `{ [path]: { id, ...fields } }`. */
export async function readAllDocuments(backend) {
  const refs = (await dumpDatabase(backend)).map(({ name }) => backend.db.doc(name.split('/documents/')[1]));
  const snapshots = refs.length ? await backend.db.getAll(...refs) : [];
  return Object.fromEntries(snapshots.map((snapshot) => [snapshot.ref.path, toDocument(snapshot)]));
}

/** Makes the project hold exactly `documents`, which came from `dumpDatabase`. */
export async function restoreDatabase(backend, documents) {
  const names = new Set(documents.map(({ name }) => name));
  const addedDocuments = (await dumpDatabase(backend)).filter(({ name }) => !names.has(name));
  const writes = [
    ...addedDocuments.map(({ name }) => ({ delete: name })),
    ...documents.map((update) => ({ update })),
  ];
  await callFirestoreApi(backend, 'commit', { writes });
}
