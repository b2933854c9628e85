import { connectDemoBackend } from '../dev/demo/backend.js';
import { seedDemo } from '../dev/demo/seed.js';
import { startEmulators } from './emulator/launcher.js';
import { findChromium, PrerequisiteError } from './emulator/prerequisites.js';
import { runLauncher, startProcess } from './emulator/processes.js';
import { writeDemoSnapshot } from './support/demoSnapshot.js';
import { exportWebApp, serveWebApp } from './support/webApp.js';

// Differs from the ports of `npm run dev`, so that both can run at once.
process.env.PORT ??= '8181';

const runProgram = (command, ...commandArguments) =>
  startProcess(command, commandArguments, { stdout: 'inherit', stderr: 'inherit' });

const runNodeTests = (directory) =>
  runProgram('node', '--test', '--test-concurrency=2', '--test-reporter=spec', directory);

const backend = connectDemoBackend();

let emulatorStart;
const requireEmulators = () => (emulatorStart ??= startEmulators());

let demoSeed;
const requireDemoClub = () => (demoSeed ??= requireEmulators().then(() => seedDemo(backend)));

const SUITES = {
  lint: () => runProgram('npm', 'run', '--silent', 'lint'),
  domain: () => runNodeTests('test/domain'),
  async rules() {
    await requireEmulators();
    await runNodeTests('test/rules');
  },
  async functions() {
    await requireEmulators();
    await runNodeTests('test/functions');
  },
  async acceptance() {
    findChromium();
    await Promise.all([requireEmulators(), exportWebApp()]);
    await serveWebApp();
    await runProgram('playwright', 'test', 'emptyDatabase');
    await requireDemoClub();
    await runProgram('playwright', 'test', '--grep-invert', 'emptyDatabase');
  },
  async native() {
    await requireDemoClub();
    await writeDemoSnapshot(backend);
    await runProgram('jest');
  },
};

await runLauncher(async () => {
  const suiteNames = Object.keys(SUITES);
  const requestedNames = process.argv.slice(2);
  const unknownName = requestedNames.find((name) => !suiteNames.includes(name));
  if (unknownName)
    throw new PrerequisiteError(`Unknown suite "${unknownName}". Expected: ${suiteNames.join(', ')}`);

  const isFullRun = requestedNames.length === 0;
  for (const suiteName of suiteNames.filter((name) => isFullRun || requestedNames.includes(name))) {
    const startTime = Date.now();
    await SUITES[suiteName]();
    console.log(`\nSuite "${suiteName}" passed in ${Math.round((Date.now() - startTime) / 1000)} s.\n`);
  }
  // Only a full run has sent every query.
  if (isFullRun) await runNodeTests('test/indexes');
});
