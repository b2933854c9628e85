import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_CLASS_COUNT } from '../../../functions/domain/limits.js';
import { removeClass, setClassOrder, upsertClass } from '../../../functions/domain/standingsDraft/classes.js';
import { CLASS_ID, createTestDraft, OTHER_CLASS_ID } from './testDraft.js';

test('a new class is the lowest', () => {
  const draft = createTestDraft([]);
  upsertClass(draft, { id: 'juniors', name: 'Juniors' });
  assert.deepEqual(draft.standings.classes.at(-1), { id: 'juniors', name: 'Juniors', order: 3 });
});

test('renaming a class keeps its order', () => {
  const draft = createTestDraft([]);
  upsertClass(draft, { id: CLASS_ID, name: 'Premier' });
  assert.deepEqual(draft.standings.classes[0], { id: CLASS_ID, name: 'Premier', order: 1 });
});

test('another class’s name is refused, ignoring case', () => {
  assert.throws(() => upsertClass(createTestDraft([]), { id: 'new', name: 'class b' }), {
    reason: 'class-name-taken',
  });
});

test('a class past the limit is refused', () => {
  const draft = createTestDraft([]);
  for (let order = 3; order <= MAX_CLASS_COUNT; order++) {
    upsertClass(draft, { id: `class-${order}`, name: `Class ${order}` });
  }
  assert.throws(() => upsertClass(draft, { id: 'extra', name: 'Extra' }), { reason: 'class-limit' });
});

test('a class order that omits a class is refused', () => {
  assert.throws(() => setClassOrder(createTestDraft([]), [OTHER_CLASS_ID]), { reason: 'classes-changed' });
});

test('deleting a class renumbers the others', () => {
  const draft = createTestDraft([]);
  removeClass(draft, CLASS_ID);
  assert.deepEqual(draft.standings.classes, [{ id: OTHER_CLASS_ID, name: 'Class B', order: 1 }]);
});

test('deleting a class with players is refused with their count', () => {
  assert.throws(() => removeClass(createTestDraft(['A', 'B']), CLASS_ID), {
    reason: 'class-has-players',
    details: { name: 'Class A', playerCount: 2 },
  });
});

test('deleting the last class is refused', () => {
  const draft = createTestDraft([]);
  removeClass(draft, OTHER_CLASS_ID);
  assert.throws(() => removeClass(draft, CLASS_ID), { reason: 'last-class' });
});
