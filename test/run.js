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
  async native() {
    await requireDemoClub();
    await writeDemoSnapshot(backend);
    await runProgram('jest');
  },
  async acceptance() {
    findChromium();
    await Promise.all([requireDemoClub(), exportWebApp()]);
    await serveWebApp();
    await runProgram('playwright', 'test');
  },
};

await runLauncher(async () => {
  const isFullRun = process.argv.length === 2;
  const suiteNames = isFullRun ? Object.keys(SUITES) : process.argv.slice(2);
  for (const suiteName of suiteNames) {
    if (!Object.hasOwn(SUITES, suiteName))
      throw new PrerequisiteError(
        `Unknown suite "${suiteName}". Expected one of: ${Object.keys(SUITES).join(', ')}`,
      );
    const startTime = Date.now();
    await SUITES[suiteName]();
    console.log(`\nSuite "${suiteName}" passed in ${Math.round((Date.now() - startTime) / 1000)} s.\n`);
  }
  // Only a full run has sent every query.
  if (isFullRun) await runNodeTests('test/indexes');
});
