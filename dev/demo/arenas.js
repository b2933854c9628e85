import { toSearchKey } from '../../functions/domain/text.js';
import { DAY_MS, HOUR_MS } from '../../functions/domain/time.js';
import { DEMO_ACCOUNTS } from './accounts.js';
import { addMembers, createUser } from './members.js';
import { DEMO_LADDERS, toDemoUserId } from './roster.js';

const ARENA_ID = 'riverside';
const ORGANIZER_ID = 'olivia';
const CLUB_AGE_MS = 300 * DAY_MS;

const RIVERSIDE = {
  arenaId: ARENA_ID,
  name: 'Riverside Tennis',
  address: 'Passeio do Tejo 12',
  city: 'Lisbon',
  lat: 38.7048,
  lng: -9.1562,
  surface: 'clay',
  courtCount: 6,
  openTime: '07:00',
  closeTime: '23:00',
  timezone: 'Europe/Lisbon',
};

// Founder, name, address, city, lat, lng, surface, court count.
const NEARBY_ARENAS = [
  ['Artur Melo', 'Seven Hills Racquet Club', 'Rua das Colinas 7', 'Lisbon', 38.7372, -9.1281, 'hard', 4],
  ['Berta Lima', 'Pinewood Lawn Tennis', 'Estrada do Pinhal 40', 'Lisbon', 38.7335, -9.1912, 'grass', 3],
  ['Celso Dias', 'Eastbank Courts', 'Alameda do Cais 215', 'Lisbon', 38.7721, -9.0989, 'synthetic', 8],
  ['Dora Paiva', 'South Shore Tennis', 'Avenida do Farol 3', 'Almada', 38.6712, -9.1634, 'clay', 5],
  ['Edgar Luz', 'Bridge View Tennis', 'Rua da Ponte Alta 58', 'Porto', 41.1533, -8.6391, 'clay', 7],
];

function createDemoUser(backend, displayName) {
  const userId = toDemoUserId(displayName);
  const email = DEMO_ACCOUNTS.find((account) => account.userId === userId)?.email;
  return createUser(backend, { userId, displayName, email });
}

async function seedNearbyArena(
  backend,
  [founderName, name, address, city, lat, lng, surface, courtCount],
  now,
) {
  const founderId = await createDemoUser(backend, founderName);
  const arenaId = toSearchKey(name).replaceAll(' ', '-');
  const arena = { ...RIVERSIDE, arenaId, name, address, city, lat, lng, surface, courtCount };
  await backend.runCommand(founderId, 'arenas.create', { ...arena, closeTime: '22:00' }, { now });
}

async function seedClasses(backend, now) {
  const founderMembership = await backend.db.doc(`memberships/${ORGANIZER_ID}`).get();
  const classIds = [founderMembership.get('classId'), 'class-b', 'class-c', 'class-d'];
  for (const [index, name] of Object.keys(DEMO_LADDERS).entries()) {
    const data = { arenaId: ARENA_ID, classId: classIds[index], name };
    await backend.runCommand(ORGANIZER_ID, 'standings.saveClass', data, { now });
  }
  return classIds;
}

/** Creates the demo club, its members and classes, a pending request, a newcomer and the nearby arenas. */
export async function seedClub(backend, now) {
  const foundedAt = now - CLUB_AGE_MS;
  const playerNames = Object.values(DEMO_LADDERS).flat();
  await Promise.all([
    ...[...playerNames, 'Noah Fischer', 'Pedro Simões'].map((name) => createDemoUser(backend, name)),
    ...NEARBY_ARENAS.map((row) => seedNearbyArena(backend, row, now)),
  ]);
  await backend.runCommand(ORGANIZER_ID, 'arenas.create', RIVERSIDE, { now: foundedAt });
  const classIds = await seedClasses(backend, foundedAt);

  for (const [classIndex, names] of Object.values(DEMO_LADDERS).entries()) {
    await addMembers(backend, {
      arenaId: ARENA_ID,
      organizerId: ORGANIZER_ID,
      classId: classIds[classIndex],
      userIds: names.map(toDemoUserId).filter((userId) => userId !== ORGANIZER_ID),
      now: foundedAt,
    });
  }
  await backend.runCommand(
    'pedro',
    'arenas.requestToJoin',
    { arenaId: ARENA_ID },
    { now: now - 5 * HOUR_MS },
  );

  const { courts } = (await backend.db.doc(`arenas/${ARENA_ID}`).get()).data();
  return {
    now,
    arenaId: ARENA_ID,
    timezone: RIVERSIDE.timezone,
    courtIds: courts.map(({ id }) => id),
    classIds,
    organizerId: ORGANIZER_ID,
    playerIds: playerNames.map(toDemoUserId),
  };
}
