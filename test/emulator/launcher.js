import { createWriteStream } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { createInterface } from 'node:readline';
import { PROJECT_ID } from '../../dev/ports.js';
import { getEmulatorDirectory, getLocalPorts, setEmulatorEnvironment } from './environment.js';
import { PrerequisiteError, requireFreePorts, requireProgram } from './prerequisites.js';
import { ROOT_DIRECTORY, startProcess } from './processes.js';

function createConfig(configDirectory, host, ports) {
  const getAddress = (serviceName) => ({ host, port: ports[serviceName] });
  return {
    firestore: { rules: join(ROOT_DIRECTORY, 'firestore.rules') },
    functions: {
      source: relative(configDirectory, join(ROOT_DIRECTORY, 'dev/functions')),
      runtime: 'nodejs24',
    },
    emulators: {
      auth: getAddress('auth'),
      firestore: { ...getAddress('firestore'), websocketPort: ports.websocket },
      functions: getAddress('functions'),
      hub: getAddress('hub'),
      logging: getAddress('logging'),
      eventarc: getAddress('eventarc'),
      tasks: getAddress('tasks'),
      ui: { enabled: false },
      // Each test file uses a project of its own.
      singleProjectMode: false,
    },
  };
}

function waitUntilReady(subprocess, logPath) {
  return new Promise((resolve, reject) => {
    const rejectStart = () =>
      reject(new PrerequisiteError(`The Firebase emulators failed to start. See ${logPath}`));
    createInterface({ input: subprocess.all }).on('line', (line) => {
      if (line.includes('Failed to load function definition')) rejectStart();
      if (line.includes('All emulators ready')) resolve();
    });
    subprocess.then(rejectStart, rejectStart);
  });
}

/** Starts the Auth, Firestore and Functions emulators, and resolves when they accept requests. */
export async function startEmulators({ host = '127.0.0.1' } = {}) {
  const ports = getLocalPorts();
  requireProgram('firebase', 'the Firebase CLI: npm install --global firebase-tools');
  requireProgram('java', 'Java, which runs the Firestore emulator');
  await requireFreePorts(ports);
  setEmulatorEnvironment();

  const configDirectory = getEmulatorDirectory();
  await rm(configDirectory, { recursive: true, force: true });
  await mkdir(configDirectory, { recursive: true });
  await writeFile(
    join(configDirectory, 'firebase.json'),
    JSON.stringify(createConfig(configDirectory, host, ports)),
  );

  const logPath = join(configDirectory, 'emulators.log');
  const subprocess = startProcess(
    'firebase',
    ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID],
    {
      cwd: configDirectory,
      all: true,
      buffer: false,
      // The Functions emulator spawns a process per overlapping call, so the limit bounds its memory.
      env: {
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
        FUNCTIONS_EMULATOR_PARALLEL: '3',
      },
    },
  );
  subprocess.all.pipe(createWriteStream(logPath));
  await waitUntilReady(subprocess, logPath);
  return { logPath };
}

/** Runs `operation` while the emulator fires no Firestore trigger. */
export async function runWithoutTriggers(operation) {
  const callHub = (action) =>
    fetch(`http://127.0.0.1:${getLocalPorts().hub}/functions/${action}`, { method: 'PUT' });
  await callHub('disableBackgroundTriggers');
  try {
    return await operation();
  } finally {
    await callHub('enableBackgroundTriggers');
  }
}
