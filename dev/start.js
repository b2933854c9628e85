import { setInterval } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import pRetry from 'p-retry';
import { MINUTE_MS } from '../functions/domain/time.js';
import { JOBS } from '../functions/handlers/registry.js';
import { getLocalPorts } from '../test/emulator/environment.js';
import { runWithoutTriggers, startEmulators } from '../test/emulator/launcher.js';
import { EXPO_ENVIRONMENT, runLauncher, startProcess } from '../test/emulator/processes.js';
import { connectDemoBackend } from './demo/backend.js';
import { seedDemo } from './demo/seed.js';

const { values: options } = parseArgs({ options: { phone: { type: 'boolean', default: false } } });

// The emulator does not fire scheduled functions.
async function runJobsEveryMinute(backend) {
  for await (const jobNames of setInterval(MINUTE_MS, Object.keys(JOBS))) {
    for (const jobName of jobNames) {
      await backend.runJob(jobName).catch((error) => console.error(`Job failed: name=${jobName}`, error));
    }
  }
}

async function printAddressWhenReady(address) {
  await pRetry(() => fetch(address), { retries: 240, factor: 1, minTimeout: 500 });
  console.log(`\nUpcourt is ready: open ${address}\nCtrl-C stops everything.\n`);
}

await runLauncher(async () => {
  const { app: appPort } = getLocalPorts();
  console.log('Starting the Firebase emulators…');
  const { logPath } = await startEmulators({ host: options.phone ? '0.0.0.0' : '127.0.0.1' });
  console.log(`Emulator log: ${logPath}\nCreating the demo club…`);
  const backend = connectDemoBackend();
  await runWithoutTriggers(() => seedDemo(backend));

  const expoProcess = startProcess('expo', ['start', 'dev', '--port', String(appPort)], {
    stdout: 'inherit',
    stderr: 'inherit',
    // Expo Go on an iPhone requires the CLI's Expo account, which offline mode omits.
    env: options.phone ? {} : EXPO_ENVIRONMENT,
  });
  await Promise.all([
    expoProcess,
    printAddressWhenReady(`http://localhost:${appPort}`),
    runJobsEveryMinute(backend),
  ]);
});
