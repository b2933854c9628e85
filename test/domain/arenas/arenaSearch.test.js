import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { geohashForLocation } from 'geofire-common';
import {
  findWiderRadiusKm,
  searchArenasAround,
  selectNearbyArenas,
  toCoarsePoint,
} from '../../../utils/arenaSearch.js';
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

/** Searches an in-memory geohash index. */
async function runSearch(arenas, origin, minRadiusKm = 0) {
  const readArenas = [];
  const candidates = await searchArenasAround(
    toCoarsePoint(origin),
    minRadiusKm,
    async ([startHash, endHash]) => {
      const rangeArenas = arenas.filter(({ geohash }) => geohash >= startHash && geohash <= endHash);
      readArenas.push(...rangeArenas);
      return rangeArenas;
    },
  );
  const { arenas: foundArenas, radiusKm } = selectNearbyArenas(candidates, origin, minRadiusKm);
  return { foundIds: listIds(foundArenas), readIds: listIds(readArenas), radiusKm };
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

test('an arena 9 km from the origin is listed, though five are nearer to the coarse point', async () => {
  const arenas = [
    createArena('north', { lat: 38.81, lng: -9.22 }),
    ...createCluster('south', { lat: 38.62, lng: -9.01 }, 5),
  ];
  assert.deepEqual((await runSearch(arenas, { lat: 38.749, lng: -9.149 })).foundIds, listIds(arenas));
});

test('the list holds exactly the arenas within its radius of the origin', async () => {
  const offset = fc.integer({ min: -150, max: 150 }).map((thousandths) => thousandths / 1000);
  const point = fc.record({ lat: offset, lng: offset });
  const property = fc.asyncProperty(point, fc.array(point, { minLength: 60 }), async (origin, points) => {
    const arenas = points.map((arenaPoint, index) => createArena(`${index}`, arenaPoint));
    const { foundIds, radiusKm } = await runSearch(arenas, origin);
    assert.deepEqual(foundIds, listIds(arenas.filter((arena) => getDistanceKm(origin, arena) <= radiusKm)));
  });
  await fc.assert(property, { seed: 20270301 });
});

test('a wider search lists farther arenas when five are near', async () => {
  const arenas = [...createCluster('lisbon', LISBON, 5), createArena('setubal', SETUBAL)];
  const { radiusKm } = await runSearch(arenas, LISBON);
  assert.equal(radiusKm, 15);
  assert.deepEqual((await runSearch(arenas, LISBON, findWiderRadiusKm(radiusKm))).foundIds, listIds(arenas));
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
