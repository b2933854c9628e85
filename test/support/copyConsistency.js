import assert from 'node:assert/strict';
import { readAllDocuments } from './databaseDump.js';

/** Returns the `[path, document]` of each copy that the document at `path` must have. */
function listExpectedCopies([path, document]) {
  const [, arenaId] = path.split('/');
  const collectionName = path.split('/').at(-2);
  const { id, status, playerIds } = document;
  const listPlayerCopies = (copyCollectionName) =>
    playerIds.map((userId) => [`arenas/${arenaId}/players/${userId}/${copyCollectionName}/${id}`, document]);

  const copies = [];
  if (collectionName === 'matches') {
    copies.push(...listPlayerCopies('playerMatches'));
    if (status === 'disputed') copies.push([`arenas/${arenaId}/disputedMatches/${id}`, document]);
  }
  if (collectionName === 'challenges') {
    const { bookings, ...fields } = document;
    copies.push(...listPlayerCopies('playerChallenges'));
    if (['pending', 'accepted'].includes(status))
      copies.push([`arenas/${arenaId}/openChallenges/${id}`, fields]);
  }
  if (collectionName === 'memberships' && status === 'pending') {
    const { userId, displayName, requestedAt } = document;
    copies.push([`arenas/${document.arenaId}/joinRequests/${id}`, { id, userId, displayName, requestedAt }]);
  }
  return copies;
}

const COPY_PATH_PATTERN = /\/(playerMatches|disputedMatches|playerChallenges|openChallenges|joinRequests)\//;

/** Asserts that the project holds exactly the copies that its matches, challenges and memberships require. */
export async function assertCopiesConsistent(backend) {
  const entries = Object.entries(await readAllDocuments(backend));
  assert.deepEqual(
    Object.fromEntries(entries.filter(([path]) => COPY_PATH_PATTERN.test(path))),
    Object.fromEntries(entries.flatMap(listExpectedCopies)),
  );

  const listedOrganizerIds = entries
    .filter(([path]) => path.endsWith('/standings/current'))
    .flatMap(([, standings]) => standings.organizerIds);
  const organizerIds = entries
    .filter(([path, document]) => path.startsWith('memberships/') && document.role === 'organizer')
    .map(([, membership]) => membership.id);
  assert.deepEqual(listedOrganizerIds.sort(), organizerIds.sort());
}
