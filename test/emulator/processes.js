import { fileURLToPath } from 'node:url';
import { execa } from 'execa';
import { PrerequisiteError } from './prerequisites.js';

export const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export const EXPO_ENVIRONMENT = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

const SHUTDOWN_TIMEOUT_MS = 20_000;
const runningProcesses = new Set();
let isShuttingDown = false;

/** Starts a subprocess that `runLauncher` stops on exit. Takes execa's options. */
export function startProcess(command, commandArguments, options = {}) {
  const subprocess = execa(command, commandArguments, {
    cwd: ROOT_DIRECTORY,
    preferLocal: true,
    stdin: 'ignore',
    // Its own process group, so that Ctrl-C delivers one SIGINT. A second makes the Firebase CLI orphan Java.
    detached: true,
    killSignal: 'SIGINT',
    forceKillAfterDelay: SHUTDOWN_TIMEOUT_MS,
    ...options,
  });
  runningProcesses.add(subprocess);
  const removeProcess = () => runningProcesses.delete(subprocess);
  subprocess.then(removeProcess, removeProcess);
  return subprocess;
}

async function shutDown(exitCode) {
  if (isShuttingDown) return;
  isShuttingDown = true;
  for (const subprocess of runningProcesses) subprocess.kill();
  await Promise.allSettled(runningProcesses);
  // Output to a pipe is asynchronous, and exiting would truncate it.
  process.stdout.write('', () => process.exit(exitCode));
}

/** Runs `main`. When it ends, fails or is interrupted, stops every subprocess and exits. */
export async function runLauncher(main) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutDown(130));
  try {
    await main();
    await shutDown(0);
  } catch (error) {
    if (!isShuttingDown)
      console.error(error instanceof PrerequisiteError ? error.message : (error.shortMessage ?? error));
    await shutDown(1);
  }
}
