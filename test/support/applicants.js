import { createUser } from '../../dev/demo/members.js';

/** Creates a user with a pending request to join the test `club`. Returns the user id. */
export async function createApplicant(backend, club, displayName = 'Pia Pending') {
  const userId = await createUser(backend, { displayName });
  await club.runCommand(userId, 'arenas.requestToJoin');
  return userId;
}
