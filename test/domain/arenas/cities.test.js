import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { IANAZone } from 'luxon';
import { decodeCities, searchCities } from '../../../utils/cities.js';
import { findNearest } from '../../../utils/distance.js';

const cities = decodeCities(
  JSON.parse(readFileSync(new URL('../../../content/cities.json', import.meta.url))),
);

const EXPECTED_FIRST_RESULTS = [
  ['sao paulo', 'São Paulo, Brazil'],
  ['  SÃO   PAULO ', 'São Paulo, Brazil'],
  ['lis', 'Lisbon, Portugal'],
  ['Lisboa', 'Lisbon, Portugal'],
  ['München', 'Munich, Germany'],
  ['münch', 'Munich, Germany'],
  ['cologne', 'Köln, Germany'],
  ['lodz', 'Łódź, Poland'],
  ['st louis', 'St. Louis, MO, United States'],
  ['winston salem', 'Winston-Salem, NC, United States'],
  ['janeiro', 'Rio de Janeiro, Brazil'],
  ['porto', 'Porto, Portugal'],
  ['london', 'London, United Kingdom'],
  ['London, Canada', 'London, Canada'],
  ['portland me', 'Portland, ME, United States'],
  ['Austin, Texas', 'Austin, TX, United States'],
];

for (const [query, expected] of EXPECTED_FIRST_RESULTS) {
  test(`"${query}" finds ${expected} first`, () => {
    const [{ name, region }] = searchCities(cities, query);
    assert.equal(`${name}, ${region}`, expected);
  });
}

for (const query of ['', '   ', 'zzzzqq', '(*[', '__proto__']) {
  test(`"${query}" finds no city`, () => assert.deepEqual(searchCities(cities, query), []));
}

test('a one-letter query returns a bounded list', () => {
  assert.equal(searchCities(cities, 's').length, 12);
});

test('cities that share a name and a country have different regions', () => {
  const [first, second] = searchCities(cities, 'suzhou');
  assert.equal(first.name, second.name);
  assert.notEqual(first.region, second.region);
});

test('the nearest city supplies the timezone of a point', () => {
  assert.equal(findNearest(cities, { lat: -37.82, lng: 144.98 }).timezone, 'Australia/Melbourne');
});

test('every city has a valid timezone', () => {
  const timezones = [...new Set(cities.map(({ timezone }) => timezone))];
  assert.deepEqual(
    timezones.filter((timezone) => !IANAZone.isValidZone(timezone)),
    [],
  );
});
