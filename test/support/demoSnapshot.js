import { writeFile } from 'node:fs/promises';
import { readAllDocuments } from './databaseDump.js';
import { resolveScreenCases } from './screenCases.js';

/** Writes the demo club and the screen cases to a file for Jest, whose React Native runtime has no network. */
export async function writeDemoSnapshot(backend) {
  const documentsByPath = await readAllDocuments(backend);
  const screenCases = await resolveScreenCases(backend);
  await writeFile(
    new URL('../../.build/demoSnapshot.json', import.meta.url),
    JSON.stringify({ documentsByPath, screenCases }),
  );
}
