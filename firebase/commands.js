import { httpsCallable } from 'firebase/functions';
import { getCallableName } from '../functions/domain/commandNames.js';
import { Refusal } from '../functions/domain/refusal.js';

const COMMAND_TIMEOUT_MS = 40_000;

/** Sends a command and returns its result. Every failure rejects with a Refusal. */
export async function sendCommand({ functions }, commandName, input) {
  const callFunction = httpsCallable(functions, getCallableName(commandName), {
    timeout: COMMAND_TIMEOUT_MS,
  });
  // The SDK encodes `undefined` as null, which an optional field rejects. JSON omits it.
  const data = JSON.parse(JSON.stringify({ ...input, command: commandName }));
  try {
    return (await callFunction(data)).data;
  } catch (error) {
    throw new Refusal(error.details?.reason ?? 'unreachable', error.details?.details);
  }
}
