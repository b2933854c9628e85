import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getDirectionsUrl } from '../../../utils/directions.js';

const POINT = { lat: 38.7048, lng: -9.1562 };

test('iOS gets an Apple Maps link', () => {
  assert.equal(getDirectionsUrl('ios', POINT), 'https://maps.apple.com/?daddr=38.704800%2C-9.156200');
});

test('Android gets a Google Maps link', () => {
  assert.equal(
    getDirectionsUrl('android', POINT),
    'https://www.google.com/maps/dir/?api=1&destination=38.704800%2C-9.156200',
  );
});
