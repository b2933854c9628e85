import { connectDemoBackend } from '../dev/demo/backend.js';
import { seedDemo } from '../dev/demo/seed.js';
import { startEmulators } from './emulator/launcher.js';
import { findChromium, PrerequisiteError } from './emulator/prerequisites.js';
import { runLauncher, startProcess } from './emulator/processes.js';
import { exportWebApp, serveWebApp } from './support/webApp.js';

// Differs from the ports of `npm run dev`, so that both can run at once.
process.env.PORT ??= '8181';

const runProgram = (command, ...commandArguments) =>
  startProcess(command, commandArguments, { stdout: 'inherit', stderr: 'inherit' });

const runNodeTests = (directory) =>
  runProgram('node', '--test', '--test-concurrency=2', '--test-reporter=spec', directory);

let emulatorStart;
const requireEmulators = () => (emulatorStart ??= startEmulators());

let demoSeed;
const requireDemoClub = () => (demoSeed ??= requireEmulators().then(() => seedDemo(connectDemoBackend())));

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
  native: () => runProgram('jest'),
  async acceptance() {
    findChromium();
    await Promise.all([requireDemoClub(), exportWebApp()]);
    await serveWebApp();
    await runProgram('playwright', 'test');
  },
};

await runLauncher(async () => {
  const suiteNames = process.argv.length > 2 ? process.argv.slice(2) : Object.keys(SUITES);
  for (const suiteName of suiteNames) {
    if (!Object.hasOwn(SUITES, suiteName))
      throw new PrerequisiteError(
        `Unknown suite "${suiteName}". Expected one of: ${Object.keys(SUITES).join(', ')}`,
      );
    const startTime = Date.now();
    await SUITES[suiteName]();
    console.log(`\nSuite "${suiteName}" passed in ${Math.round((Date.now() - startTime) / 1000)} s.\n`);
  }
});
