import { geohashForLocation } from 'geofire-common';
import { createUser } from '../../dev/demo/members.js';
import { TEST_ARENA } from '../support/testClub.js';
import { expect, test } from './support/fixtures.js';
import { getButton, getText } from './support/locators.js';

const IN_LISBON = { permissions: ['geolocation'], geolocation: { latitude: 38.71391, longitude: -9.13947 } };

const createNewcomer = (backend) => createUser(backend, { displayName: 'Nina Newcomer' });

const getArenaRows = (page) => page.getByRole('button', { name: /\d+ courts? ·/ });

test('acceptance check 9: location denied', async ({ backend, openApp }) => {
  const page = await openApp(await createNewcomer(backend), '/ArenaFinder', { permissions: [] });
  await expect(getText(page, /isn’t allowed to use your location/)).toBeVisible();

  await page.getByRole('searchbox', { name: 'Search by city' }).fill('lisboa');
  await page.getByRole('button', { name: /^Lisbon/ }).click();

  await expect(getArenaRows(page)).toHaveCount(5);
  await expect(getArenaRows(page).filter({ hasText: /\d km/ })).toHaveCount(0);
});

test('with location granted, arenas are listed nearest first', async ({ backend, openApp }) => {
  const page = await openApp(await createNewcomer(backend), '/ArenaFinder', IN_LISBON);
  await expect(getArenaRows(page)).toHaveText([
    /^Riverside Tennis.*6 courts · Clay1\.8 km$/,
    /^Seven Hills Racquet Club.*2\.8 km$/,
    /^Pinewood Lawn Tennis.*5\.0 km$/,
    /^South Shore Tennis.*5\.2 km$/,
    /^Eastbank Courts.*7\.4 km$/,
  ]);

  await getButton(page, 'Search wider').click();
  await expect(getText(page, 'That’s every arena within 60 km.')).toBeVisible();
});

test('the nearest arena is found behind a full page of others', async ({ backend, openApp }) => {
  const geolocation = { latitude: -36.85, longitude: 174.76 };
  const batch = backend.db.batch();
  function addArena(name, lat, lng = geolocation.longitude) {
    const fields = { name, lat, lng, geohash: geohashForLocation([lat, lng]), courts: [], hidden: false };
    batch.set(backend.db.doc(`arenas/${name}`), { ...TEST_ARENA, ...fields });
  }
  // At one longitude, geohashes ascend northwards.
  for (let index = 0; index < 100; index++) addArena(`South-${index}`, geolocation.latitude - 0.002);
  addArena('Nearest', geolocation.latitude);
  await batch.commit();

  const page = await openApp(await createNewcomer(backend), '/ArenaFinder', {
    permissions: ['geolocation'],
    geolocation,
  });
  await expect(getArenaRows(page).first()).toHaveText(/^Nearest/);
});

test('the current location gives a new arena its city and timezone', async ({ backend, openApp }) => {
  const inMelbourne = { permissions: ['geolocation'], geolocation: { latitude: -37.82, longitude: 144.98 } };
  const page = await openApp(await createNewcomer(backend), '/CreateArena', inMelbourne);
  await getButton(page, 'Use my current location').click();
  await expect(getButton(page, 'City: Melbourne')).toBeVisible();
  await expect(getButton(page, 'Timezone: Australia/Melbourne')).toBeVisible();
});
