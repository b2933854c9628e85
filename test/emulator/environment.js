import { fileURLToPath } from 'node:url';
import { getPorts, PROJECT_ID } from '../../dev/ports.js';

const DEFAULT_APP_PORT = 8081;

export const getLocalPorts = () => getPorts(Number(process.env.PORT ?? DEFAULT_APP_PORT));

/** Holds the running emulators' generated config and logs. */
export const getEmulatorDirectory = () =>
  fileURLToPath(new URL(`../../.build/emulators-${getLocalPorts().app}`, import.meta.url));

export const getFunctionsUrl = () =>
  `http://127.0.0.1:${getLocalPorts().functions}/${PROJECT_ID}/us-central1`;

/** Points the Admin SDK of this process, and of its subprocesses, at the emulators. */
export function setEmulatorEnvironment() {
  const ports = getLocalPorts();
  Object.assign(process.env, {
    FIRESTORE_EMULATOR_HOST: `127.0.0.1:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `127.0.0.1:${ports.auth}`,
    // Without this, Google's auth library probes the cloud metadata address.
    METADATA_SERVER_DETECTION: 'none',
  });
}
