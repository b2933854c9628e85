import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import sirv from 'sirv';
import { getLocalPorts } from '../emulator/environment.js';
import { EXPO_ENVIRONMENT, ROOT_DIRECTORY, startProcess } from '../emulator/processes.js';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, 'dev', '.build', 'web');

/** Builds the dev entry for the browser, minified as a release is. */
export const exportWebApp = () =>
  startProcess('expo', ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY, 'dev'], {
    stderr: 'inherit',
    env: EXPO_ENVIRONMENT,
  });

export async function serveWebApp() {
  const server = createServer(sirv(OUTPUT_DIRECTORY, { single: true }));
  await once(server.listen(getLocalPorts().app, '127.0.0.1'), 'listening');
}
