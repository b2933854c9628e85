import { startEmulators } from './launcher.js';
import { runLauncher } from './processes.js';

await runLauncher(async () => {
  const { logPath } = await startEmulators();
  console.log(`The emulators are ready. Ctrl-C stops them. Log: ${logPath}`);
  await new Promise(() => {});
});
