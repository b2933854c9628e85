import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { getBlockDefaults } from '../../../utils/blockDefaults.js';
import { decodeCities } from '../../../utils/cities.js';
import { formatTimezone, searchTimezones } from '../../../utils/timezones.js';

describe('searchTimezones', () => {
  const cities = decodeCities(
    JSON.parse(readFileSync(new URL('../../../content/cities.json', import.meta.url))),
  );
  const SEARCHES = [
    ['Europe/Kyiv', 'Europe/Kiev'],
    ['nuuk', 'America/Godthab'],
    ['ciudad juarez', 'America/Denver'],
    ['porto', 'Europe/Lisbon'],
    [' BOSTON ', 'America/New_York'],
    ['America/New_York', 'America/New_York'],
    ['europe / berlin', 'Europe/Berlin'],
  ];
  for (const [query, expected] of SEARCHES) {
    test(`"${query}" finds ${expected} first`, () =>
      assert.equal(searchTimezones(cities, query)[0].timezone, expected));
  }
});

test('a timezone stored under its former name is shown under its current one', () => {
  assert.deepEqual(['Europe/Kiev', 'America/Godthab'].map(formatTimezone), ['Europe/Kyiv', 'America/Nuuk']);
});

describe('the closure preset', () => {
  const arena = { openTime: '07:00', closeTime: '02:00', timezone: 'UTC' };
  function getClosureTimes(isoTime) {
    const { date, startTime, endTime } = getBlockDefaults({ preset: 'closure' }, arena, Date.parse(isoTime));
    return [date, startTime, endTime];
  }

  test('runs from now until closing', () => {
    assert.deepEqual(getClosureTimes('2027-03-17T14:20Z'), ['2027-03-17', '14:20', '02:00']);
  });

  test('covers the rest of the night after midnight', () => {
    assert.deepEqual(getClosureTimes('2027-03-17T00:30Z'), ['2027-03-17', '00:30', '02:00']);
  });

  test('covers the next opening hours while the arena is closed', () => {
    assert.deepEqual(getClosureTimes('2027-03-17T04:00Z'), ['2027-03-17', '07:00', '02:00']);
  });
});
