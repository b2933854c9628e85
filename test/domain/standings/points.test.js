import assert from 'node:assert/strict';
import { test } from 'node:test';
import { compareOverall } from '../../../functions/domain/points.js';
import { applyResult } from '../../../functions/domain/standingsDraft/results.js';
import { addTestPlayer, createResult, createTestDraft, getFieldByUserId, getTotals } from './testDraft.js';

const SCORING_CASES = [
  { type: 'challenge', walkover: false, winnerPoints: 10, loser: { points: 2, wins: 0, losses: 1 } },
  { type: 'challenge', walkover: true, winnerPoints: 5, loser: { points: 0, wins: 0, losses: 0 } },
  { type: 'friendly', walkover: false, winnerPoints: 10, loser: { points: 2, wins: 0, losses: 1 } },
  { type: 'tournament', walkover: false, winnerPoints: 15, loser: { points: 2, wins: 0, losses: 1 } },
  { type: 'tournament', walkover: true, winnerPoints: 10, loser: { points: 0, wins: 0, losses: 0 } },
];

for (const { type, walkover, winnerPoints, loser } of SCORING_CASES) {
  test(`a ${type} ${walkover ? 'walkover' : 'match'} scores ${winnerPoints} and ${loser.points}`, () => {
    const draft = createTestDraft(['A', 'B']);
    applyResult(draft, createResult('B', 'A', { type, walkover }));
    assert.deepEqual(getTotals(draft, 'B'), { points: winnerPoints, wins: 1, losses: 0 });
    assert.deepEqual(getTotals(draft, 'A'), loser);
  });
}

test('the overall order is points, then wins, then fewer losses, then earlier membership', () => {
  const expectedEntries = [
    { points: 22, wins: 1, losses: 6, joinSequence: 5 },
    { points: 20, wins: 3, losses: 5, joinSequence: 4 },
    { points: 20, wins: 2, losses: 0, joinSequence: 3 },
    { points: 20, wins: 2, losses: 5, joinSequence: 1 },
    { points: 20, wins: 2, losses: 5, joinSequence: 2 },
  ];
  assert.deepEqual([...expectedEntries].reverse().sort(compareOverall), expectedEntries);
});

test('a member without a class has an overall position only', () => {
  const draft = createTestDraft(['A']);
  addTestPlayer(draft, 'B', null);
  applyResult(draft, createResult('B', 'A', { type: 'friendly', challengerId: null }));
  assert.deepEqual(getFieldByUserId(draft, 'overallPos'), { B: 1, A: 2 });
  assert.deepEqual(getFieldByUserId(draft, 'classPos'), { B: null, A: 1 });
});

test('overallMove is the number of positions gained when the position last changed', () => {
  const draft = createTestDraft(['A', 'B', 'C', 'D']);
  applyResult(draft, createResult('D', 'C'));
  applyResult(draft, createResult('D', 'C', { matchId: 'rematch' }));
  assert.deepEqual(getFieldByUserId(draft, 'overallMove'), { D: 3, C: 1, A: -2, B: -2 });
});
