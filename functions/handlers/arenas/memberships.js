import { Refusal } from '../../domain/refusal.js';
import { getMembershipRef } from '../core/documents.js';

/** Returns the caller's pending membership of `arenaId`, as a document to write. */
export const createMembership = ({ userId, profile, now }, arenaId) => ({
  userId,
  arenaId,
  role: 'player',
  status: 'pending',
  classId: null,
  displayName: profile.displayName,
  requestedAt: now,
  joinedAt: null,
  endReason: null,
});

/** Reads and locks the membership of `userId`. Returns null unless it belongs to `context.arena`. */
export async function findMembership(context, userId) {
  const membership = await context.transaction.getDocument(getMembershipRef(context, userId));
  return membership?.arenaId === context.arena.id ? membership : null;
}

export const createMembershipsQuery = ({ db, arena }, status) =>
  db.collection('memberships').where('arenaId', '==', arena.id).where('status', '==', status);

export async function listOrganizerIds(context) {
  const query = createMembershipsQuery(context, 'active').where('role', '==', 'organizer');
  return (await context.transaction.runQuery(query)).map(({ userId }) => userId);
}

export async function grantOrganizerRole(context, userId) {
  const membership = await findMembership(context, userId);
  if (membership?.status !== 'active') throw new Refusal('member-missing');
  if (membership.role === 'organizer') return;
  context.transaction.update(getMembershipRef(context, userId), { role: 'organizer' });
}

/** The document is kept, so that a repeated command is recognized and the user can be told `endReason`. */
export function markRemoved(context, userId, endReason) {
  context.transaction.update(getMembershipRef(context, userId), {
    status: 'removed',
    role: 'player',
    classId: null,
    endReason,
  });
}
