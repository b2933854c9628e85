import { connectDemoBackend } from '../dev/demo/backend.js';
import { seedDemo } from '../dev/demo/seed.js';
import { connectBackend } from './emulator/backend.js';
import { runWithoutTriggers, startEmulators } from './emulator/launcher.js';
import { findChromium, PrerequisiteError } from './emulator/prerequisites.js';
import { runLauncher, startProcess } from './emulator/processes.js';
import { createTestProjectId } from './emulator/testProjects.js';
import { writeDemoSnapshot } from './support/demoSnapshot.js';
import { exportWebApp, serveWebApp } from './support/webApp.js';

// Differs from the ports of `npm run dev`, so that both can run at once.
process.env.PORT ??= '8181';
// In a run this short, Java's optimizing compiler costs the Firestore emulator more CPU than it saves.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

/** Prints the program's output when it ends, because several suites run at once. */
async function runProgram(command, ...commandArguments) {
  const result = await startProcess(command, commandArguments, { all: true, reject: false });
  console.log(`\n$ ${result.command} (${Math.round(result.durationMs / 1000)} s)\n${result.all}`);
  if (result.failed) throw result;
}

const runNodeTests = (directory) =>
  runProgram('node', '--test', '--test-concurrency=2', '--test-reporter=spec', directory);

let emulatorStart;
const requireEmulators = () => (emulatorStart ??= startEmulators());

/** Each suite receives a promise that resolves when the suites listed before it have ended. */
const SUITES = {
  lint: () => runProgram('npm', 'run', 'lint'),
  domain: () => runNodeTests('test/domain'),
  rules: () => requireEmulators().then(() => runNodeTests('test/rules')),
  functions: () => requireEmulators().then(() => runNodeTests('test/functions')),

  async native() {
    await requireEmulators();
    const backend = connectBackend(createTestProjectId());
    await seedDemo(backend);
    await writeDemoSnapshot(backend);
    await runProgram('jest', '--maxWorkers=2');
  },

  async acceptance(earlierSuites) {
    findChromium();
    await Promise.all([requireEmulators(), exportWebApp(), earlierSuites]);
    await serveWebApp();
    await runProgram('playwright', 'test', 'emptyDatabase');
    await runWithoutTriggers(() => seedDemo(connectDemoBackend()));
    await runProgram('playwright', 'test', '--grep-invert', 'emptyDatabase');
  },
};

await runLauncher(async () => {
  const suiteNames = Object.keys(SUITES);
  const requestedNames = process.argv.slice(2);
  const unknownName = requestedNames.find((name) => !suiteNames.includes(name));
  if (unknownName)
    throw new PrerequisiteError(`Unknown suite "${unknownName}". Expected: ${suiteNames.join(', ')}`);

  const isFullRun = requestedNames.length === 0;
  const selectedNames = suiteNames.filter((name) => isFullRun || requestedNames.includes(name));
  console.log(`Running ${selectedNames.join(', ')}. Each prints its results when it ends.`);
  const suiteRuns = [];
  for (const name of selectedNames) suiteRuns.push(SUITES[name](Promise.allSettled(suiteRuns)));
  await Promise.all(suiteRuns);

  // Only a full run has sent every query.
  if (isFullRun) await runNodeTests('test/indexes');
});
