import { z } from 'zod';
import { idSchema } from '../../domain/fields.js';
import { getJoinRefusalReason, isArenaFull } from '../../domain/memberships.js';
import { Refusal } from '../../domain/refusal.js';
import { addPlayer } from '../../domain/standingsDraft/players.js';
import { getArenaRef, getMembershipRef } from '../core/documents.js';
import { changeStandings } from '../standings/store.js';
import { createMembership, endJoinRequest, findMembership, getJoinRequestCollection } from './memberships.js';

function closeRequest(context, membership, endReason) {
  if (!membership) throw new Refusal('request-closed');
  if (membership.status === 'active') throw new Refusal('request-approved');
  if (membership.status === 'pending') endJoinRequest(context, membership, endReason);
}

export const requestToJoin = {
  access: 'profile',
  input: z.object({ arenaId: idSchema }),
  async run(context, { arenaId }) {
    const { membership, profile, transaction, userId, now } = context;
    if (membership?.arenaId === arenaId && membership.status !== 'removed') return;
    const refusalReason = getJoinRefusalReason(membership);
    if (refusalReason) throw new Refusal(refusalReason);

    const arena = await transaction.getDocument(getArenaRef(context, arenaId));
    if (!arena || arena.hidden) throw new Refusal('not-found');
    if (isArenaFull(arena)) throw new Refusal('arena-full');
    transaction.set(getMembershipRef(context, userId), createMembership(context, arenaId));
    transaction.set(getJoinRequestCollection(context, arenaId).doc(userId), {
      userId,
      displayName: profile.displayName,
      requestedAt: now,
    });
  },
};

export const withdrawRequest = {
  access: 'profile',
  input: z.object({ arenaId: idSchema }),
  async run(context, { arenaId }) {
    const { membership } = context;
    closeRequest(context, membership?.arenaId === arenaId ? membership : null, 'withdrawn');
  },
};

export const approveMember = {
  access: 'organizer',
  input: z.object({ userId: idSchema, classId: idSchema.nullable() }),
  async run(context, { userId, classId }) {
    const { arena, transaction, now } = context;
    const request = await findMembership(context, userId);
    if (request?.status === 'active') {
      if (request.classId === classId) return;
      throw new Refusal('request-approved');
    }
    if (request?.status !== 'pending') throw new Refusal('request-closed');
    if (isArenaFull(arena)) throw new Refusal('arena-full');

    const player = { userId, displayName: request.displayName, classId };
    await changeStandings(context, (draft) => addPlayer(draft, player));
    transaction.update(getMembershipRef(context, userId), { status: 'active', classId, joinedAt: now });
    transaction.delete(getJoinRequestCollection(context, arena.id).doc(userId));
    transaction.update(getArenaRef(context, arena.id), { memberCount: arena.memberCount + 1 });
  },
};

export const rejectMember = {
  access: 'organizer',
  input: z.object({ userId: idSchema }),
  async run(context, { userId }) {
    closeRequest(context, await findMembership(context, userId), 'rejected');
  },
};
