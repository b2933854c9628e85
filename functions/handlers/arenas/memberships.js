import { Refusal } from '../../domain/refusal.js';
import { addOrganizer } from '../../domain/standingsDraft/players.js';
import { getArenaRef, getMembershipRef } from '../core/documents.js';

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

/** Lists the pending memberships of `arenaId` for its organizers, by user id. */
export const getJoinRequestCollection = (context, arenaId) =>
  getArenaRef(context, arenaId).collection('joinRequests');

export async function grantOrganizerRole(context, draft, userId) {
  const membership = await findMembership(context, userId);
  if (membership?.status !== 'active') throw new Refusal('member-missing');
  if (membership.role === 'organizer') return;
  context.transaction.update(getMembershipRef(context, userId), { role: 'organizer' });
  addOrganizer(draft, userId);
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

export function endJoinRequest(context, { arenaId, userId }, endReason) {
  context.transaction.delete(getJoinRequestCollection(context, arenaId).doc(userId));
  markRemoved(context, userId, endReason);
}
