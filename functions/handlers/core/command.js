import { z } from 'zod';
import { idSchema } from '../../domain/fields.js';
import { Refusal } from '../../domain/refusal.js';
import { getArenaRef, getMembershipRef, getUserRef } from './documents.js';
import { runTransaction } from './transaction.js';

const arenaScopeSchema = z.object({ arenaId: idSchema });

function parseInput(schema, data) {
  const parsed = schema.safeParse(data);
  if (parsed.success) return parsed.data;
  const [{ path, message }] = parsed.error.issues;
  throw new Refusal('invalid-input', { field: path.join('.'), message });
}

async function authorizeProfile(context) {
  const [profile, membership] = await context.transaction.getDocuments([
    getUserRef(context, context.userId),
    getMembershipRef(context, context.userId),
  ]);
  if (!profile) throw new Refusal('profile-missing');
  return { ...context, profile, membership };
}

async function authorizeMember(context, arenaId, access) {
  const [membership, arena] = await context.transaction.getDocuments([
    getMembershipRef(context, context.userId),
    getArenaRef(context, arenaId),
  ]);
  if (membership?.status !== 'active' || membership.arenaId !== arenaId) throw new Refusal('not-member');
  if (access === 'organizer' && membership.role !== 'organizer') throw new Refusal('not-organizer');
  return { ...context, membership, arena };
}

async function runProfileCommand(command, context, input) {
  return command.run(await authorizeProfile(context), input);
}

async function runArenaCommand(command, context, input, data) {
  const { arenaId } = parseInput(arenaScopeSchema, data);
  const authorization = authorizeMember(context, arenaId, command.access);
  const preload = command.preload?.({ ...context, arena: { id: arenaId } }, input);
  // Both settle first, so that a refused caller learns nothing from a failure of `preload`.
  await Promise.allSettled([authorization, preload]);
  return command.run(await authorization, input, await preload);
}

const TRANSACTION_RUNNERS = {
  profile: runProfileCommand,
  member: runArenaCommand,
  organizer: runArenaCommand,
};

/**
 * Validates `data`, checks the caller against `command.access`, and runs the command.
 *
 * 'public' and 'token' (any signed-in caller) commands open their own transactions.
 * 'profile' commands run in a transaction, with `context.profile` and `context.membership` (or null).
 * 'member' and 'organizer' commands require `data.arenaId`, and run in a transaction with
 * `context.membership` and `context.arena`. Their optional `preload(context, input)` reads in the same round
 * trip as the access check, and its result is the third argument of `run`.
 */
export async function executeCommand(command, context, data) {
  if (command.access !== 'public' && !context.userId) throw new Refusal('signed-out');
  const input = parseInput(command.input, data);
  if (command.access === 'public' || command.access === 'token') return command.run(context, input);

  const runCommand = TRANSACTION_RUNNERS[command.access];
  return runTransaction(
    context,
    (transactionContext) => runCommand(command, transactionContext, input, data),
    { conflictReason: command.conflictReason },
  );
}
