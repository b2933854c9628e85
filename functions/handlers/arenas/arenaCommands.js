import { geohashForLocation } from 'geofire-common';
import { arenaDetailsSchema, createInitialCourts, newArenaSchema } from '../../domain/arenas.js';
import { idSchema } from '../../domain/fields.js';
import { getJoinRefusalReason } from '../../domain/memberships.js';
import { Refusal } from '../../domain/refusal.js';
import { getArenaRef, getMembershipRef } from '../core/documents.js';
import { createInitialStandings } from '../standings/store.js';
import { createMembership } from './memberships.js';

const addGeohash = (details) => ({ ...details, geohash: geohashForLocation([details.lat, details.lng]) });

const hasSameDetails = (arena, details, courtCount) =>
  arena.courts.length === courtCount &&
  Object.entries(details).every(([name, value]) => arena[name] === value);

export const createArena = {
  access: 'profile',
  input: newArenaSchema.safeExtend({ arenaId: idSchema }),
  async run(context, { arenaId, courtCount, ...details }) {
    const { membership, profile, transaction, userId, now } = context;
    const arenaRef = getArenaRef(context, arenaId);
    const storedArena = await transaction.getDocument(arenaRef);
    if (membership?.arenaId === arenaId && membership.role === 'organizer') {
      // An edited resend is not applied, because new hours or courts can cancel bookings.
      if (!hasSameDetails(storedArena, details, courtCount)) throw new Refusal('arena-already-created');
      return;
    }
    const refusalReason = getJoinRefusalReason(membership);
    if (refusalReason) throw new Refusal(refusalReason);
    if (storedArena) throw new Refusal('arena-exists');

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
