import { writeFile } from 'node:fs/promises';
import { toDocument } from '../../functions/handlers/core/documents.js';
import { dumpDatabase } from './databaseDump.js';
import { resolveScreenCases } from './screenCases.js';

/** Writes the demo club and the screen cases to a file for Jest, whose React Native runtime has no network. */
export async function writeDemoSnapshot(backend) {
  const refs = (await dumpDatabase(backend)).map(({ name }) => backend.db.doc(name.split('/documents/')[1]));
  const snapshots = await backend.db.getAll(...refs);
  const documentsByPath = Object.fromEntries(
    snapshots.map((snapshot) => [snapshot.ref.path, toDocument(snapshot)]),
  );
  const screenCases = await resolveScreenCases(backend);
  await writeFile(
    new URL('../../.build/demoSnapshot.json', import.meta.url),
    JSON.stringify({ documentsByPath, screenCases }),
  );
}
