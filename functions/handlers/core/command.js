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

async function authorizeMember(context, data) {
  const { arenaId } = parseInput(arenaScopeSchema, data);
  const [membership, arena] = await context.transaction.getDocuments([
    getMembershipRef(context, context.userId),
    getArenaRef(context, arenaId),
  ]);
  if (membership?.status !== 'active' || membership.arenaId !== arenaId) throw new Refusal('not-member');
  return { ...context, membership, arena };
}

async function authorizeOrganizer(context, data) {
  const memberContext = await authorizeMember(context, data);
  if (memberContext.membership.role !== 'organizer') throw new Refusal('not-organizer');
  return memberContext;
}

const AUTHORIZERS = { profile: authorizeProfile, member: authorizeMember, organizer: authorizeOrganizer };

/**
 * Validates `data`, checks the caller against `command.access`, and runs the command.
 *
 * 'public' and 'token' (any signed-in caller) commands open their own transactions.
 * 'profile' commands run in a transaction, with `context.profile` and `context.membership` (or null).
 * 'member' and 'organizer' commands require `data.arenaId`, and run in a transaction with
 * `context.membership` and `context.arena`.
 */
export async function executeCommand(command, context, data) {
  if (command.access !== 'public' && !context.userId) throw new Refusal('signed-out');
  const input = parseInput(command.input, data);
  if (command.access === 'public' || command.access === 'token') return command.run(context, input);

  const authorizeCaller = AUTHORIZERS[command.access];
  return runTransaction(
    context,
    async (transactionContext) => command.run(await authorizeCaller(transactionContext, data), input),
    { conflictReason: command.conflictReason },
  );
}
