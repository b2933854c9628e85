import { randomUUID } from 'node:crypto';
import { addMembers, createUser } from '../../dev/demo/members.js';
import { CURRENT_STANDINGS_ID, decodeStandings } from '../../functions/domain/standings.js';
import { getArenaId, toDocument } from '../../functions/handlers/core/documents.js';

/** A valid input of 'arenas.create', without its `arenaId`. */
export const TEST_ARENA = {
  name: 'Parkside Tennis',
  address: 'Parkweg 1',
  city: 'Berlin',
  lat: 52.52,
  lng: 13.41,
  surface: 'clay',
  courtCount: 2,
  openTime: '07:00',
  closeTime: '22:00',
  timezone: 'Europe/Berlin',
};

/**
 * Creates an arena through the real handlers. The players are in ladder order in one class, and the organizer
 * is in no class. `now` is the founding time and, if given, the default clock of the club's `runCommand`.
 */
export async function createTestClub(backend, { playerCount = 2, playerNames, arena, now } = {}) {
  const arenaId = randomUUID();
  const arenaRef = backend.db.collection('arenas').doc(arenaId);
  const getNow = () => now ?? Date.now();
  const runCommand = (userId, commandName, data, overrides) =>
    backend.runCommand(userId, commandName, { arenaId, ...data }, { now: getNow(), ...overrides });
  const readArena = async () => toDocument(await arenaRef.get());
  const readMembership = async (userId) => toDocument(await backend.db.doc(`memberships/${userId}`).get());
  const readDocument = async (collectionName, id) =>
    toDocument(await arenaRef.collection(collectionName).doc(id).get());

  /** Returns the arena's documents in every collection named `collectionName`, at any depth. */
  async function listDocuments(collectionName) {
    const { docs } = await backend.db.collectionGroup(collectionName).get();
    return docs.filter(({ ref }) => getArenaId(ref) === arenaId).map(toDocument);
  }

  // Filtered here, because a filtered query would need an index that the app does not use.
  async function listNotifications(type) {
    const { docs } = await backend.db.collectionGroup('notifications').get();
    return docs
      .map(toDocument)
      .filter((notification) => notification.arenaId === arenaId && notification.type === type)
      .map(({ userId, params }) => ({ userId, params }));
  }

  const displayNames =
    playerNames ?? Array.from({ length: playerCount }, (_, index) => `Player ${index + 1}`);
  const [organizerId, ...playerIds] = await Promise.all(
    ['Olga Organizer', ...displayNames].map((displayName) => createUser(backend, { displayName })),
  );
  await runCommand(organizerId, 'arenas.create', { ...TEST_ARENA, ...arena });
  const [{ courts }, { classId }] = await Promise.all([readArena(), readMembership(organizerId)]);
  await runCommand(organizerId, 'standings.movePlayer', { userId: organizerId, classId: null });
  await addMembers(backend, { arenaId, organizerId, classId, userIds: playerIds, now: getNow() });

  return {
    arenaId,
    classId,
    courtIds: courts.map(({ id }) => id),
    organizerId,
    playerIds,
    runCommand,
    readArena,
    readMembership,
    readDocument,
    listNotifications,
    listDocuments,
    readStandings: async () => decodeStandings(await readDocument('standings', CURRENT_STANDINGS_ID)),
  };
}
