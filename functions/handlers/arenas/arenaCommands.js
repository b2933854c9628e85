import { geohashForLocation } from 'geofire-common';
import { arenaDetailsSchema, createInitialCourts, newArenaSchema } from '../../domain/arenas.js';
import { idSchema } from '../../domain/fields.js';
import { getJoinRefusalReason } from '../../domain/memberships.js';
import { Refusal } from '../../domain/refusal.js';
import { getArenaRef, getMembershipRef } from '../core/documents.js';
import { createInitialStandings } from '../standings/store.js';
import { createMembership } from './memberships.js';

const addGeohash = (details) => ({ ...details, geohash: geohashForLocation([details.lat, details.lng]) });

export const createArena = {
  access: 'profile',
  input: newArenaSchema.safeExtend({ arenaId: idSchema }),
  async run(context, { arenaId, courtCount, ...details }) {
    const { membership, profile, transaction, userId, now } = context;
    if (membership?.arenaId === arenaId && membership.role === 'organizer') return;
    const refusalReason = getJoinRefusalReason(membership);
    if (refusalReason) throw new Refusal(refusalReason);

    const arenaRef = getArenaRef(context, arenaId);
    if (await transaction.getDocument(arenaRef)) throw new Refusal('arena-exists');

    const arena = {
      ...addGeohash(details),
      courts: createInitialCourts(courtCount),
      memberCount: 1,
      hidden: false,
    };
    transaction.create(arenaRef, arena);
    const { classId } = createInitialStandings(
      { ...context, arena: { ...arena, id: arenaId } },
      { founder: { userId, displayName: profile.displayName } },
    );
    transaction.set(getMembershipRef(context, userId), {
      ...createMembership(context, arenaId),
      role: 'organizer',
      status: 'active',
      classId,
      joinedAt: now,
    });
  },
};

export const updateArena = {
  access: 'organizer',
  input: arenaDetailsSchema,
  async run(context, details) {
    context.transaction.update(getArenaRef(context, context.arena.id), addGeohash(details));
  },
};
