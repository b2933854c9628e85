import { z } from 'zod';
import { idSchema } from '../../domain/fields.js';
import { Refusal } from '../../domain/refusal.js';
import { changeStandings } from '../standings/store.js';
import { endMembership } from './endMembership.js';
import { findMembership, grantOrganizerRole } from './memberships.js';

export const makeOrganizer = {
  access: 'organizer',
  input: z.object({ userId: idSchema }),
  run: (context, { userId }) =>
    changeStandings(context, (draft) => grantOrganizerRole(context, draft, userId)),
};

export const removeMember = {
  access: 'organizer',
  input: z.object({ userId: idSchema }),
  async run(context, { userId }) {
    if (userId === context.userId) throw new Refusal('self-removal');
    const membership = await findMembership(context, userId);
    if (!membership || membership.status === 'pending') throw new Refusal('member-missing');
    await endMembership(context, membership, { endReason: 'removed' });
  },
};

export const leaveArena = {
  // Not 'member': a repeat arrives after the membership has ended, and must still succeed.
  access: 'profile',
  input: z.object({ arenaId: idSchema, successorId: idSchema.nullish() }),
  async run(context, { arenaId, successorId }) {
    const { membership } = context;
    if (membership?.arenaId !== arenaId || membership.status === 'pending') throw new Refusal('not-member');
    await endMembership(context, membership, { successorId });
  },
};
