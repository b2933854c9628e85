import assert from 'node:assert/strict';
import { readAllDocuments } from './databaseDump.js';

/** Returns the `[path, document]` of each copy that the document at `path` must have. */
function listExpectedCopies([path, document]) {
  const [, arenaId] = path.split('/');
  const collectionName = path.split('/').at(-2);
  const { id, status, playerIds } = document;

  const copies = [];
  if (collectionName === 'matches') {
    for (const userId of playerIds)
      copies.push([`arenas/${arenaId}/players/${userId}/playerMatches/${id}`, document]);
    if (status === 'disputed') copies.push([`arenas/${arenaId}/disputedMatches/${id}`, document]);
  }
  if (collectionName === 'challenges') {
    const { bookings, ...fields } = document;
    if (['pending', 'accepted'].includes(status))
      copies.push([`arenas/${arenaId}/openChallenges/${id}`, fields]);
  }
  if (collectionName === 'memberships' && status === 'pending') {
    const { userId, displayName, requestedAt } = document;
    copies.push([`arenas/${document.arenaId}/joinRequests/${id}`, { id, userId, displayName, requestedAt }]);
  }
  return copies;
}

const COPY_PATH_PATTERN = /\/(playerMatches|disputedMatches|openChallenges|joinRequests)\//;

function assertCopiedDocuments(entries) {
  assert.deepEqual(
    Object.fromEntries(entries.filter(([path]) => COPY_PATH_PATTERN.test(path))),
    Object.fromEntries(entries.flatMap(listExpectedCopies)),
  );
}

const listCollection = (entries, collectionName) =>
  entries.filter(([path]) => path.split('/').at(-2) === collectionName).map(([, document]) => document);

function assertChallengeLists(entries) {
  const challenges = listCollection(entries, 'challenges');
  const copies = listCollection(entries, 'challengeLists').flatMap((list) => Object.values(list.challenges));
  for (const copy of copies)
    assert.deepEqual(
      copy,
      challenges.find(({ id }) => id === copy.id),
    );
  for (const { id } of listCollection(entries, 'openChallenges')) {
    assert.equal(copies.filter((copy) => copy.id === id).length, 2);
  }
}

function assertOrganizerIds(entries) {
  const currentStandings = listCollection(entries, 'standings').filter(({ id }) => id === 'current');
  const organizers = listCollection(entries, 'memberships').filter(({ role }) => role === 'organizer');
  assert.deepEqual(
    currentStandings.flatMap(({ organizerIds }) => organizerIds).sort(),
    organizers.map(({ id }) => id).sort(),
  );
}

/** Asserts that every copy of a match, challenge or membership in the project agrees with its original. */
export async function assertCopiesConsistent(backend) {
  const entries = Object.entries(await readAllDocuments(backend));
  assertCopiedDocuments(entries);
  assertChallengeLists(entries);
  assertOrganizerIds(entries);
}
