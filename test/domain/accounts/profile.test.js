import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createProfile, displayNameSchema, phoneSchema } from '../../../functions/domain/profile.js';

const getFirstMessage = (schema, input) => schema.safeParse(input).error?.issues[0].message;

describe('displayNameSchema', () => {
  for (const [description, input, expected] of [
    ['collapses whitespace', '  Ana \u00a0\n Alves ', 'Ana Alves'],
    ['composes accents', 'Ine\u0302s', 'Inês'],
    ['keeps markup as text', '<b>Ana</b>', '<b>Ana</b>'],
    ['accepts 40 code points outside the basic plane', '🎾'.repeat(40), '🎾'.repeat(40)],
  ]) {
    test(description, () => assert.equal(displayNameSchema.parse(input), expected));
  }

  for (const [input, expectedMessage] of [
    ['   ', /Enter your name/],
    ['A', /at least 2/],
    ['🎾', /at least 2/],
    ['A'.repeat(41), /at most 40/],
    ['former  PLAYER', /players who have left/],
  ]) {
    test(`rejects "${input}"`, () =>
      assert.match(getFirstMessage(displayNameSchema, input), expectedMessage));
  }
});

describe('phoneSchema', () => {
  for (const [input, expected] of [
    ['+351 912 345 678', '+351912345678'],
    ['(212) 555-0147', '2125550147'],
    ['06.12.34.56.78', '0612345678'],
    ['030 / 123 456', '030123456'],
    ['(+351) 912345678', '+351912345678'],
    ['+44 (0)20 7946 0958', '+442079460958'],
    ['0049 (0) 30 123456', '004930123456'],
    ['\u202a+1 212\u2011555\u20110147\u202c', '+12125550147'],
    ['＋８１９０１２３４５６７８', '+819012345678'],
    ['٠٥٠١٢٣٤٥٦٧', '0501234567'],
    ['  ', null],
    [null, null],
  ]) {
    test(`reads "${input}" as ${expected}`, () => assert.equal(phoneSchema.parse(input), expected));
  }

  for (const [input, expectedMessage] of [
    ['12345', /6 to 15 digits/],
    ['+', /6 to 15 digits/],
    ['1'.repeat(16), /6 to 15 digits/],
    ['212 555 0147 ext 2', /only digits/],
    ['351+912345678', /only digits/],
  ]) {
    test(`rejects "${input}"`, () => assert.match(getFirstMessage(phoneSchema, input), expectedMessage));
  }
});

test('a new profile shares no phone and mutes nothing', () => {
  assert.deepEqual(createProfile({ userId: 'ana', displayName: 'Ana Alves' }, 1000), {
    authSubject: 'ana',
    displayName: 'Ana Alves',
    phone: null,
    hand: 'right',
    sharePhone: false,
    mutedNotifications: [],
    createdAt: 1000,
  });
});
