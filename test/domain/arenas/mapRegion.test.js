import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getRegionAround } from '../../../utils/mapRegion.js';

test('one point is centred, with a minimum span', () => {
  assert.deepEqual(getRegionAround([{ lat: 38, lng: -9 }]), {
    latitude: 38,
    longitude: -9,
    latitudeDelta: 0.03,
    longitudeDelta: 0.03,
  });
});

test('several points are framed with a margin', () => {
  const points = [
    { lat: 38, lng: -9 },
    { lat: 40, lng: -8 },
  ];
  assert.deepEqual(getRegionAround(points), {
    latitude: 39,
    longitude: -8.5,
    latitudeDelta: 3.6,
    longitudeDelta: 1.8,
  });
});

test('points on both sides of the antimeridian are framed across it', () => {
  const { longitude, longitudeDelta } = getRegionAround([
    { lat: -17, lng: 179.5 },
    { lat: -17, lng: -178.5 },
  ]);
  assert.deepEqual([longitude, longitudeDelta], [-179.5, 3.6]);
});
