import { MAX_MEMBER_COUNT } from './limits.js';

const JOIN_REFUSAL_REASONS = { active: 'already-member', pending: 'request-pending' };

/** Returns why the holder of `membership` (or null) cannot join or create another arena, or null. */
export const getJoinRefusalReason = (membership) => JOIN_REFUSAL_REASONS[membership?.status] ?? null;

export const isArenaFull = (arena) => arena.memberCount >= MAX_MEMBER_COUNT;

/** Whether `userId` leaving would leave members with no organizer. `organizers` are active memberships. */
export const isSuccessorRequired = (arena, organizers, userId) =>
  arena.memberCount > 1 && organizers.every((organizer) => organizer.userId === userId);
