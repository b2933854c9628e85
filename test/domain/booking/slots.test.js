import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import { Settings } from 'luxon';
import {
  findSlot,
  getSlotRefusalReason,
  listBookableDates,
  slotsForDay,
} from '../../../functions/domain/slots.js';
import { addDays, HOUR_MS } from '../../../functions/domain/time.js';
import { formatTime } from '../../../functions/domain/timeLabels.js';

const createHours = (openTime, closeTime, timezone = 'Europe/Berlin') => ({ openTime, closeTime, timezone });
const listStartTimes = (hours, date) =>
  slotsForDay(hours, date).map(({ start }) => formatTime(start, hours.timezone));

describe('slotsForDay', () => {
  test('07:00–00:00 has 17 slots, the last at 23:00', () => {
    const times = listStartTimes(createHours('07:00', '00:00'), '2027-03-17');
    assert.deepEqual([times.length, times.at(-1)], [17, '23:00']);
  });

  test('07:30–22:00 has 14 slots, the last at 20:30', () => {
    const times = listStartTimes(createHours('07:30', '22:00'), '2027-03-17');
    assert.deepEqual([times.length, times.at(-1)], [14, '20:30']);
  });

  test('overnight slots belong to the day that opened', () => {
    const slots = slotsForDay(createHours('22:00', '02:00'), '2027-03-17');
    assert.deepEqual(slots.at(-1), {
      start: Date.parse('2027-03-18T00:00Z'),
      end: Date.parse('2027-03-18T01:00Z'),
    });
  });

  test('equal opening and closing times give 24 slots', () => {
    assert.equal(slotsForDay(createHours('06:00', '06:00'), '2027-03-17').length, 24);
  });

  test('18:00 in Berlin is 17:00Z on 27 March and 16:00Z on 28 March, on a device in New York', (t) => {
    Settings.defaultZone = 'America/New_York';
    t.after(() => {
      Settings.defaultZone = 'system';
    });
    const starts = ['2027-03-27', '2027-03-28']
      .flatMap((date) => slotsForDay(createHours('07:00', '22:00'), date))
      .filter(({ start }) => formatTime(start, 'Europe/Berlin') === '18:00')
      .map(({ start }) => start);
    assert.deepEqual(starts, [Date.parse('2027-03-27T17:00Z'), Date.parse('2027-03-28T16:00Z')]);
  });

  test('the hour that daylight saving skips has no slot', () => {
    assert.deepEqual(listStartTimes(createHours('23:00', '04:00'), '2027-03-27'), [
      '23:00',
      '00:00',
      '01:00',
      '03:00',
    ]);
  });

  test('the hour that daylight saving repeats has two slots', () => {
    assert.deepEqual(listStartTimes(createHours('01:00', '04:00'), '2027-10-31'), [
      '01:00',
      '02:00',
      '02:00',
      '03:00',
    ]);
  });

  test('a skipped opening time moves forward by the gap', () => {
    assert.deepEqual(listStartTimes(createHours('02:30', '05:30'), '2027-03-28'), ['03:30', '04:30']);
  });

  test('a repeated opening time is its first occurrence', () => {
    const [firstSlot] = slotsForDay(createHours('02:30', '05:30'), '2027-10-31');
    assert.equal(firstSlot.start, Date.parse('2027-10-31T00:30Z'));
  });

  test('slots last 60 minutes and never overlap across a daylight-saving change', () => {
    const timeArbitrary = fc
      .integer({ min: 0, max: 95 })
      .map((index) => formatTime((index * HOUR_MS) / 4, 'utc'));
    const changeArbitrary = fc.constantFrom(
      ['Europe/Berlin', '2027-03-28'],
      ['Europe/Berlin', '2027-10-31'],
      ['America/Santiago', '2027-09-05'],
      ['Australia/Lord_Howe', '2027-04-04'],
      ['Australia/Lord_Howe', '2027-10-03'],
    );
    const property = fc.property(
      timeArbitrary,
      timeArbitrary,
      changeArbitrary,
      (openTime, closeTime, [timezone, date]) => {
        const hours = createHours(openTime, closeTime, timezone);
        const slots = [-1, 0, 1].flatMap((offset) => slotsForDay(hours, addDays(date, offset)));
        assert.ok(slots.every(({ start, end }) => end - start === HOUR_MS));
        assert.ok(slots.slice(1).every(({ start }, index) => start >= slots[index].end));
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});

describe('findSlot', () => {
  test('a slot after midnight has the date that opened', () => {
    assert.equal(findSlot(createHours('22:00', '02:00'), Date.parse('2027-03-18T00:00Z')).date, '2027-03-17');
  });

  test('a time between two slot starts has no slot', () => {
    assert.equal(findSlot(createHours('07:30', '22:00'), Date.parse('2027-03-17T07:00Z')), null);
  });
});

describe('the booking window', () => {
  // 00:30 on 17 March in Berlin.
  const now = Date.parse('2027-03-16T23:30Z');

  test('runs from today in the arena’s timezone for 14 more days', () => {
    const dates = listBookableDates(createHours('07:00', '22:00'), now);
    assert.deepEqual([dates.length, dates[0], dates.at(-1)], [15, '2027-03-17', '2027-03-31']);
  });

  test('includes yesterday while one of its overnight slots has not started', () => {
    assert.equal(listBookableDates(createHours('18:00', '02:00'), now)[0], '2027-03-16');
  });

  test('includes the overnight slots of its last day', () => {
    const slot = findSlot(createHours('18:00', '02:00'), Date.parse('2027-03-31T23:00Z'));
    assert.equal(getSlotRefusalReason(slot, 'Europe/Berlin', now), null);
  });
});
