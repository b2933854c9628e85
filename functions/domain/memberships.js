import { MAX_MEMBER_COUNT } from './limits.js';

const JOIN_REFUSAL_REASONS = { active: 'already-member', pending: 'request-pending' };

/** Returns why the holder of `membership` (or null) cannot join or create another arena, or null. */
export const getJoinRefusalReason = (membership) => JOIN_REFUSAL_REASONS[membership?.status] ?? null;

export const isArenaFull = (arena) => arena.memberCount >= MAX_MEMBER_COUNT;

/** Whether `userId` is the only organizer of an arena that has other members. */
export const isSuccessorRequired = ({ entries, organizerIds }, userId) =>
  entries.length > 1 && organizerIds.length === 1 && organizerIds[0] === userId;
