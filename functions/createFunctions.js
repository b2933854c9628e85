import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';
import { HttpsError, onCall, onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';
import { getCallableName } from './domain/commandNames.js';
import { Refusal } from './domain/refusal.js';
import { describeRefusal } from './domain/refusals/index.js';
import { executeCommand } from './handlers/core/command.js';
import { COMMANDS, ENDPOINTS, JOBS, TRIGGERS } from './handlers/registry.js';

const TRIGGER_FACTORIES = { created: onDocumentCreated, updated: onDocumentUpdated };

const STATUS_BY_REASON = {
  'signed-out': 'unauthenticated',
  'not-member': 'permission-denied',
  'not-organizer': 'permission-denied',
  'not-found': 'not-found',
  'invalid-input': 'invalid-argument',
  'server-error': 'internal',
};

function toHttpsError({ reason, details }) {
  const status = STATUS_BY_REASON[reason] ?? 'failed-precondition';
  return new HttpsError(status, describeRefusal({ reason, details }), { reason, details });
}

function findCommand(callableName, data) {
  if (Object.hasOwn(COMMANDS, callableName)) return COMMANDS[callableName];
  const commandName = Object.keys(COMMANDS).find((name) => name === data.command);
  if (commandName && getCallableName(commandName) === callableName) return COMMANDS[commandName];
  throw new Refusal('invalid-input', { field: 'command', message: 'Update Upcourt to do that.' });
}

/**
 * Builds every deployed function. `getServices` returns `{ db, auth, mailer, settings }` and is called per
 * invocation, because parameter values are unavailable at deploy time. `options` applies to each function.
 */
export function createFunctions(getServices, options = {}) {
  const createContext = () => ({ ...getServices(), now: Date.now() });

  async function handleCall(callableName, request) {
    const data = request.data ?? {};
    try {
      const context = {
        ...createContext(),
        userId: request.auth?.uid ?? null,
        headers: request.rawRequest.headers,
      };
      return await executeCommand(findCommand(callableName, data), context, data);
    } catch (error) {
      if (error instanceof Refusal) throw toHttpsError(error);
      logger.error(`Callable failed: name=${callableName}`, error);
      throw toHttpsError(new Refusal('server-error'));
    }
  }

  const functions = {};
  for (const name of new Set(Object.keys(COMMANDS).map(getCallableName))) {
    functions[name] = onCall(options, (request) => handleCall(name, request));
  }
  for (const [name, { schedule, run }] of Object.entries(JOBS)) {
    functions[name] = onSchedule({ ...options, schedule }, () => run(createContext()));
  }
  for (const [name, { event, document, run }] of Object.entries(TRIGGERS)) {
    functions[name] = TRIGGER_FACTORIES[event]({ ...options, document, retry: true }, (firestoreEvent) =>
      run(createContext(), firestoreEvent),
    );
  }
  for (const [name, { run }] of Object.entries(ENDPOINTS)) {
    functions[name] = onRequest(options, (request, response) => run(createContext(), request, response));
  }
  return functions;
}
