import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newArenaSchema } from '../../../functions/domain/arenas.js';
import { TEST_ARENA } from '../../support/testClub.js';

const parseArena = (overrides) => newArenaSchema.safeParse({ ...TEST_ARENA, ...overrides });

const INVALID_INPUTS = [
  ['a blank name', { name: ' \n ' }, 'Enter a name.'],
  ['an 81-character name', { name: 'x'.repeat(81) }, 'Use at most 80 characters for a name.'],
  ['a 201-character address', { address: 'x'.repeat(201) }, 'Use at most 200 characters for an address.'],
  ['an unknown surface', { surface: 'ice' }, 'Choose a surface.'],
  ['a latitude of 91', { lat: 91 }, 'Place the arena on the map.'],
  ['no court', { courtCount: 0 }, 'An arena needs at least one court.'],
  ['"two" courts', { courtCount: 'two' }, 'Enter a whole number, such as 4.'],
  ['2.5 courts', { courtCount: '2.5' }, 'Enter a whole number, such as 4.'],
  ['41 courts', { courtCount: 41 }, 'An arena can have at most 40 courts.'],
  ['half an hour of opening time', { closeTime: '07:30' }, 'Stay open for at least an hour.'],
];

for (const [description, overrides, expectedMessage] of INVALID_INPUTS) {
  test(`an arena with ${description} is refused`, () => {
    assert.equal(parseArena(overrides).error.issues[0].message, expectedMessage);
  });
}

test('an arena at every limit is valid', () => {
  assert.ok(parseArena({ name: 'x'.repeat(80), address: 'x'.repeat(200), courtCount: 40 }).success);
});

test('loosely typed input equals clean input', () => {
  const typedFields = {
    name: '  Parkside   Tennis ',
    address: 'Parkweg\n1',
    courtCount: ' 2 ',
    openTime: '7',
    closeTime: '10 pm',
  };
  assert.deepEqual(parseArena(typedFields).data, TEST_ARENA);
});
