import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createDevSettings } from '../../dev/functions/settings.js';
import { executeCommand } from '../../functions/handlers/core/command.js';
import { COMMANDS, JOBS } from '../../functions/handlers/registry.js';
import { setEmulatorEnvironment } from './environment.js';

/** Runs the real handlers in this process, against the emulators' project `projectId`. */
export function connectBackend(projectId, mailer) {
  setEmulatorEnvironment();
  const app = initializeApp({ projectId }, projectId);
  const services = { db: getFirestore(app), auth: getAuth(app), mailer, settings: createDevSettings() };

  /** `overrides` replaces fields of the handler context, such as `now` or `mailer`. */
  const createContext = (overrides) => ({ ...services, now: Date.now(), headers: {}, ...overrides });

  return {
    ...services,
    projectId,
    createContext,
    runCommand: (userId, commandName, data = {}, overrides = {}) =>
      executeCommand(COMMANDS[commandName], createContext({ userId, ...overrides }), data),
    runJob: (jobName, overrides = {}) => JOBS[jobName].run(createContext(overrides)),
  };
}
