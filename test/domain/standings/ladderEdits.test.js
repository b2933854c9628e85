import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPositionSchema, mergeLadderEdit } from '../../../utils/ladderEdits.js';

const EDIT = { baseUserIds: ['A', 'B', 'C'], userIds: ['C', 'A', 'B'] };

test('an edit of an unchanged ladder is not stale', () => {
  assert.deepEqual(mergeLadderEdit(EDIT, ['A', 'B', 'C']), {
    userIds: ['C', 'A', 'B'],
    isDirty: true,
    isStale: false,
  });
});

test('an edit keeps its order when one player leaves and another joins', () => {
  assert.deepEqual(mergeLadderEdit(EDIT, ['A', 'C', 'D']), {
    userIds: ['C', 'A', 'D'],
    isDirty: true,
    isStale: true,
  });
});

test('an edit that the live ladder already equals is neither dirty nor stale', () => {
  assert.deepEqual(mergeLadderEdit(EDIT, ['C', 'A', 'B']), {
    userIds: ['C', 'A', 'B'],
    isDirty: false,
    isStale: false,
  });
});

for (const position of [' 12 ', '１２', '١٢', '۱۲']) {
  test(`the typed position "${position}" is 12`, () => {
    assert.deepEqual(createPositionSchema(12).parse({ position }), { position: 12 });
  });
}

for (const position of ['', '0', '13', '1.5', 'top']) {
  test(`the typed position "${position}" is refused on a ladder of 12`, () => {
    const { error } = createPositionSchema(12).safeParse({ position });
    assert.equal(error.issues[0].message, 'Enter a number from 1 to 12.');
  });
}
