import assert from 'node:assert/strict';
import { test } from 'node:test';
import { geohashForLocation } from 'geofire-common';
import { searchArenasAround, toCoarsePoint } from '../../../utils/arenaSearch.js';
import { formatDistance, getDistanceKm, sortByDistance } from '../../../utils/distance.js';

const LISBON = { lat: 38.7, lng: -9.1 };
const SETUBAL = { lat: 38.52, lng: -8.89 };
const COIMBRA = { lat: 40.21, lng: -8.42 };
const MADRID = { lat: 40.42, lng: -3.7 };

const createArena = (id, { lat, lng }) => ({ id, lat, lng, geohash: geohashForLocation([lat, lng]) });

const createCluster = (prefix, { lat, lng }, arenaCount) =>
  Array.from({ length: arenaCount }, (_, index) =>
    createArena(`${prefix}-${index}`, { lat: lat + index / 1000, lng }),
  );

const listIds = (arenas) => [...new Set(arenas.map(({ id }) => id))].sort();

/** Searches an in-memory geohash index whose ranges return at most `pageSize` arenas. */
async function runSearch(arenas, center, pageSize = 100) {
  const sortedArenas = [...arenas].sort((first, second) => first.geohash.localeCompare(second.geohash));
  const readArenas = [];
  const foundArenas = await searchArenasAround(center, async ([startHash, endHash]) => {
    const page = sortedArenas
      .filter(({ geohash }) => geohash >= startHash && geohash <= endHash)
      .slice(0, pageSize);
    readArenas.push(...page);
    return page;
  });
  return { foundIds: listIds(foundArenas), readIds: listIds(readArenas) };
}

test('the search reads no distant arena when five are near', async () => {
  const nearArenas = createCluster('lisbon', LISBON, 5);
  const { readIds } = await runSearch([...nearArenas, createArena('coimbra', COIMBRA)], LISBON);
  assert.deepEqual(readIds, listIds(nearArenas));
});

test('the search widens when few arenas are near', async () => {
  const arenas = [createArena('lisbon', LISBON), createArena('coimbra', COIMBRA)];
  assert.deepEqual((await runSearch(arenas, LISBON)).foundIds, ['coimbra', 'lisbon']);
});

test('the search stops at the largest radius', async () => {
  assert.deepEqual((await runSearch([createArena('madrid', MADRID)], LISBON)).foundIds, []);
});

test('a near arena is kept when a wider range is truncated', async () => {
  const arenas = [createArena('lisbon', LISBON), ...createCluster('sesimbra', { lat: 38.44, lng: -9.1 }, 9)];
  assert.ok((await runSearch(arenas, LISBON, 2)).foundIds.includes('lisbon'));
});

test('the search crosses the antimeridian', async () => {
  const arenas = [createArena('taveuni', { lat: -16.8, lng: -179.95 })];
  assert.deepEqual((await runSearch(arenas, { lat: -16.8, lng: 179.9 })).foundIds, ['taveuni']);
});

test('locations a few kilometres apart share a coarse point', () => {
  assert.deepEqual(toCoarsePoint({ lat: 38.72231, lng: -9.13934 }), LISBON);
  assert.deepEqual(toCoarsePoint({ lat: 38.68012, lng: -9.07456 }), LISBON);
});

test('London to Paris is 344 km', () => {
  const distanceKm = getDistanceKm({ lat: 51.5074, lng: -0.1278 }, { lat: 48.8566, lng: 2.3522 });
  assert.equal(Math.round(distanceKm), 344);
});

test('points sort nearest first', () => {
  assert.deepEqual(sortByDistance([MADRID, SETUBAL, COIMBRA], LISBON), [SETUBAL, COIMBRA, MADRID]);
});

test('a distance has one decimal below 10 km', () => {
  assert.deepEqual([0, 0.44, 9.94, 9.96, 274.4].map(formatDistance), [
    '0.1 km',
    '0.4 km',
    '9.9 km',
    '10 km',
    '274 km',
  ]);
});
