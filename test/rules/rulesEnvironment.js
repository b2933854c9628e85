import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { getLocalPorts } from '../emulator/environment.js';

/** Loads the real rules file into the empty project `projectId`. */
export async function createRulesEnvironment(projectId) {
  // The SDK logs each denied write, and most writes here are meant to be denied.
  setLogLevel('silent');
  const rules = await readFile(new URL('../../firestore.rules', import.meta.url), 'utf8');
  const environment = await initializeTestEnvironment({
    projectId,
    firestore: { host: '127.0.0.1', port: getLocalPorts().firestore, rules },
  });
  await environment.clearFirestore();

  return {
    cleanUp: () => environment.cleanup(),
    connectAs: (userId) =>
      (userId ? environment.authenticatedContext(userId) : environment.unauthenticatedContext()).firestore(),
    seedDocuments: (dataByPath) =>
      environment.withSecurityRulesDisabled((context) => {
        const db = context.firestore();
        return Promise.all(Object.entries(dataByPath).map(([path, data]) => db.doc(path).set(data)));
      }),
  };
}
