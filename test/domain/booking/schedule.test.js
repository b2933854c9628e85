import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { courtsSchema, hoursSchema, timeSchema, timezoneSchema } from '../../../functions/domain/schedule.js';

const getErrorMessage = (schema, value) => schema.safeParse(value).error?.issues[0].message;

describe('timeSchema', () => {
  const TYPED_TIMES = [
    ['7', '07:00'],
    ['730', '07:30'],
    [' 7:30 ', '07:30'],
    ['7.30', '07:30'],
    ['7,30', '07:30'],
    ['19h', '19:00'],
    ['19h30', '19:30'],
    ['1930', '19:30'],
    ['7:30 PM', '19:30'],
    ['7 p.m.', '19:00'],
    ['12am', '00:00'],
    ['12pm', '12:00'],
    ['24:00', '00:00'],
    ['１９：３０', '19:30'],
    ['٧:٣٠', '07:30'],
    ['۱۹۳۰', '19:30'],
  ];
  for (const [text, expected] of TYPED_TIMES) {
    test(`parses "${text}" as ${expected}`, () => assert.equal(timeSchema.parse(text), expected));
  }

  for (const text of ['', '25:00', '7:60', '7:5', '13pm', 'noon']) {
    test(`rejects "${text}"`, () =>
      assert.equal(getErrorMessage(timeSchema, text), 'Enter a time, such as 07:30.'));
  }
});

describe('timezoneSchema', () => {
  for (const [timezone, expected] of [
    ['Europe/Kyiv', 'Europe/Kiev'],
    ['europe/kyiv', 'Europe/Kiev'],
    ['America/Nuuk', 'America/Godthab'],
    ['America/Ciudad_Juarez', 'America/Denver'],
    ['Europe/Lisbon', 'Europe/Lisbon'],
  ]) {
    test(`stores ${timezone} as ${expected}`, () => assert.equal(timezoneSchema.parse(timezone), expected));
  }

  for (const timezone of ['', 'Mars/Olympus', '+01:00', 'local']) {
    test(`rejects "${timezone}"`, () =>
      assert.equal(getErrorMessage(timezoneSchema, timezone), 'Pick a timezone.'));
  }
});

test('hoursSchema rejects hours with no room for a slot', () => {
  const hours = { openTime: '23:30', closeTime: '00:15', timezone: 'Europe/Berlin' };
  assert.equal(getErrorMessage(hoursSchema, hours), 'Stay open for at least an hour.');
});

describe('courtsSchema', () => {
  const createCourts = (names) => names.map((name, index) => ({ id: `court-${index}`, name, active: true }));

  test('rejects names that differ only in case and spacing', () => {
    const courts = createCourts(['Centre Court', ' centre  court']);
    assert.equal(getErrorMessage(courtsSchema, courts), 'Another court already has that name.');
  });

  test('names the limit past 40 courts', () => {
    const courts = createCourts(Array.from({ length: 41 }, (_, index) => `Court ${index}`));
    assert.equal(getErrorMessage(courtsSchema, courts), 'An arena can have at most 40 courts.');
  });
});
