import assert from 'node:assert/strict';
import { test } from 'node:test';
import { mergeLadderEdit } from '../../../utils/ladderEdits.js';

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
