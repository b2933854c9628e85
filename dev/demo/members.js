import { randomUUID } from 'node:crypto';
import { createProfile } from '../../functions/domain/profile.js';

/** Writes a profile, and an Auth user if `email` is given. Returns the user id. */
export async function createUser(backend, { userId = randomUUID(), displayName, email, phone }) {
  await Promise.all([
    backend.db.doc(`users/${userId}`).set(createProfile({ userId, displayName, phone }, Date.now())),
    email && backend.auth.createUser({ uid: userId, email, emailVerified: true }),
  ]);
  return userId;
}

/** Requests and approves a membership for each of `userIds`, who enter the ladder of `classId` in that order. */
export async function addMembers(backend, { arenaId, organizerId, classId, userIds, now }) {
  await Promise.all(
    userIds.map((userId) => backend.runCommand(userId, 'arenas.requestToJoin', { arenaId }, { now })),
  );
  for (const userId of userIds) {
    await backend.runCommand(organizerId, 'arenas.approveMember', { arenaId, userId, classId }, { now });
  }
}
