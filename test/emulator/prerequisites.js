import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';

/** A missing program or a busy port. Launchers print its message without a stack trace. */
export class PrerequisiteError extends Error {}

export function requireProgram(command, description) {
  const path = which.sync(command, { nothrow: true });
  if (!path) throw new PrerequisiteError(`"${command}" is not on PATH. Install ${description}.`);
  return path;
}

export const findChromium = () =>
  requireProgram(process.env.CHROMIUM_PATH ?? 'chromium', 'Chromium, or set CHROMIUM_PATH to its executable');

export async function requireFreePorts(ports) {
  for (const [serviceName, port] of Object.entries(ports)) {
    const server = createServer().listen(port, '127.0.0.1');
    try {
      await once(server, 'listening');
    } catch {
      throw new PrerequisiteError(
        `Port ${port} (${serviceName}) is busy. Free it, or set PORT to another first port.`,
      );
    }
    await once(server.close(), 'close');
  }
}
