import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { findChallengeTarget } from '../../../functions/domain/standings.js';
import { setLadderOrder } from '../../../functions/domain/standingsDraft/arrangement.js';
import { removePlayer, setPlayerClass } from '../../../functions/domain/standingsDraft/players.js';
import { applyResult, previewResult } from '../../../functions/domain/standingsDraft/results.js';
import {
  addTestPlayer,
  CLASS_ID,
  createResult,
  createTestDraft,
  getFieldByUserId,
  getTotals,
  listLadderIds,
  OTHER_CLASS_ID,
  reviseTestResult,
} from './testDraft.js';

const arrangeLadder = (draft, userIds, { expectedUserIds = listLadderIds(draft), movedUserIds = [] } = {}) =>
  setLadderOrder(draft, { classId: CLASS_ID, userIds, movedUserIds, expectedUserIds });

describe('results', () => {
  test('a winning challenger swaps with the opponent', () => {
    const draft = createTestDraft(['A', 'B', 'C']);
    applyResult(draft, createResult('C', 'B'));
    assert.deepEqual(getFieldByUserId(draft, 'classPos'), { A: 1, C: 2, B: 3 });
    assert.deepEqual(getFieldByUserId(draft, 'classMove'), { A: 0, C: 1, B: -1 });
  });

  test('a challenger who wins by walkover swaps too', () => {
    const draft = createTestDraft(['A', 'B']);
    applyResult(draft, createResult('B', 'A', { walkover: true }));
    assert.deepEqual(listLadderIds(draft), ['B', 'A']);
  });

  test('a losing challenger moves no one', () => {
    const draft = createTestDraft(['A', 'B']);
    applyResult(draft, createResult('A', 'B', { challengerId: 'B' }));
    assert.deepEqual(listLadderIds(draft), ['A', 'B']);
  });

  for (const type of ['friendly', 'tournament']) {
    test(`a ${type} match does not move the ladder`, () => {
      const draft = createTestDraft(['A', 'B']);
      applyResult(draft, createResult('B', 'A', { type, challengerId: null }));
      assert.deepEqual(listLadderIds(draft), ['A', 'B']);
    });
  }

  test('a winning challenger swaps even if the two are no longer neighbours', () => {
    const draft = createTestDraft(['A', 'B', 'C', 'D']);
    applyResult(draft, createResult('D', 'C'));
    applyResult(draft, createResult('C', 'B'));
    assert.deepEqual(listLadderIds(draft), ['A', 'C', 'D', 'B']);
  });

  test('a winning challenger who is already higher stays higher', () => {
    const draft = createTestDraft(['A', 'B']);
    applyResult(draft, createResult('A', 'B'));
    assert.deepEqual(listLadderIds(draft), ['A', 'B']);
  });

  test('a challenge between players who are now in different classes changes points only', () => {
    const draft = createTestDraft(['A', 'B', 'C']);
    setPlayerClass(draft, 'B', OTHER_CLASS_ID);
    assert.deepEqual(applyResult(draft, createResult('C', 'B')), {
      C: { points: 10, fromClassPos: null, toClassPos: null },
      B: { points: 2, fromClassPos: null, toClassPos: null },
    });
    assert.deepEqual(listLadderIds(draft), ['A', 'C']);
  });

  test('the preview gives the points and the move of both players', () => {
    const { standings } = createTestDraft(['A', 'B', 'C']);
    assert.deepEqual(previewResult(standings, createResult('C', 'B')), {
      C: { points: 10, fromClassPos: 3, toClassPos: 2 },
      B: { points: 2, fromClassPos: 2, toClassPos: 3 },
    });
  });
});

describe('membership', () => {
  test('the challenge target is the player directly above in the same class', () => {
    const draft = createTestDraft(['A', 'B', 'C']);
    addTestPlayer(draft, 'D', OTHER_CLASS_ID);
    addTestPlayer(draft, 'E', null);
    const targets = ['A', 'B', 'C', 'D', 'E'].map((id) => findChallengeTarget(draft.standings, id)?.userId);
    assert.deepEqual(targets, [undefined, 'A', 'B', undefined, undefined]);
  });

  test('the ladder closes the gap of a player who leaves', () => {
    const draft = createTestDraft(['A', 'B', 'C']);
    removePlayer(draft, 'B');
    assert.deepEqual(getFieldByUserId(draft, 'classPos'), { A: 1, C: 2 });
    assert.equal(findChallengeTarget(draft.standings, 'C').userId, 'A');
  });

  test('a player keeps the points won against someone who leaves', () => {
    const draft = createTestDraft(['A', 'B']);
    applyResult(draft, createResult('B', 'A'));
    removePlayer(draft, 'A');
    assert.deepEqual(getTotals(draft, 'B'), { points: 10, wins: 1, losses: 0 });
  });

  test('a player who changes class enters at the bottom, whatever their points', () => {
    const draft = createTestDraft(['A', 'B']);
    addTestPlayer(draft, 'C', OTHER_CLASS_ID);
    applyResult(draft, createResult('B', 'A'));
    setPlayerClass(draft, 'B', OTHER_CLASS_ID);
    assert.deepEqual(listLadderIds(draft, OTHER_CLASS_ID), ['C', 'B']);
    assert.equal(getTotals(draft, 'B').points, 10);
  });

  test('moving a player to their own class keeps their position', () => {
    const draft = createTestDraft(['A', 'B']);
    setPlayerClass(draft, 'A', CLASS_ID);
    assert.deepEqual(listLadderIds(draft), ['A', 'B']);
  });
});

describe('arrangement', () => {
  test('an order based on a stale ladder is refused', () => {
    const draft = createTestDraft(['A', 'B', 'C']);
    applyResult(draft, createResult('C', 'B'));
    assert.throws(() => arrangeLadder(draft, ['B', 'A', 'C'], { expectedUserIds: ['A', 'B', 'C'] }), {
      reason: 'ladder-changed',
    });
  });

  for (const userIds of [['B'], ['B', 'B'], ['B', 'X'], ['B', 'A', 'X']]) {
    test(`the order ${userIds} is refused for the ladder A,B`, () => {
      assert.throws(() => arrangeLadder(createTestDraft(['A', 'B']), userIds), { reason: 'ladder-changed' });
    });
  }

  test('repeating an arrangement changes nothing', () => {
    const draft = createTestDraft(['A', 'B']);
    arrangeLadder(draft, ['B', 'A'], { expectedUserIds: ['A', 'B'] });
    const expectedStandings = draft.standings;
    arrangeLadder(draft, ['B', 'A'], { expectedUserIds: ['A', 'B'] });
    assert.deepEqual(draft.standings, expectedStandings);
  });

  for (const [movedUserId, expectedOrder] of [
    ['C', ['C', 'A', 'B']],
    ['A', ['B', 'A', 'C']],
  ]) {
    test(`C beats B, moving ${movedUserId} gives C,A,B, and a dispute then gives ${expectedOrder}`, () => {
      const draft = createTestDraft(['A', 'B', 'C']);
      applyResult(draft, createResult('C', 'B'));
      arrangeLadder(draft, ['C', 'A', 'B'], { movedUserIds: [movedUserId] });
      reviseTestResult(draft, 'C-B', null);
      assert.deepEqual(listLadderIds(draft), expectedOrder);
    });
  }

  test('a dispute reverses its swap, and a player whom the organizer moved stays in position', () => {
    const draft = createTestDraft(['A', 'B', 'C', 'D']);
    applyResult(draft, createResult('C', 'B'));
    arrangeLadder(draft, ['D', 'A', 'C', 'B'], { movedUserIds: ['D'] });
    reviseTestResult(draft, 'C-B', null);
    assert.deepEqual(listLadderIds(draft), ['D', 'A', 'B', 'C']);
  });
});
