import assert from 'node:assert/strict';
import { test } from 'node:test';
import { removePlayer } from '../../../functions/domain/standingsDraft/players.js';
import { applyResult } from '../../../functions/domain/standingsDraft/results.js';
import {
  addTestPlayer,
  createResult,
  createTestDraft,
  getFieldByUserId,
  getTotals,
  listLadderIds,
  reviseTestResult,
} from './testDraft.js';

/** From A,B,C: C beats B, then C beats A. */
function createDraftWithTwoWins() {
  const draft = createTestDraft(['A', 'B', 'C']);
  applyResult(draft, createResult('C', 'B'));
  applyResult(draft, createResult('C', 'A'));
  return draft;
}

test('a dispute replays the later results without the disputed one', () => {
  const draft = createDraftWithTwoWins();
  reviseTestResult(draft, 'C-B', null);
  assert.deepEqual(listLadderIds(draft), ['C', 'B', 'A']);
  assert.deepEqual(getFieldByUserId(draft, 'points'), { C: 10, A: 2, B: 0 });
  assert.deepEqual(getTotals(draft, 'C'), { points: 10, wins: 1, losses: 0 });
});

test('confirming a disputed result restores it at its original sequence number', () => {
  const draft = createDraftWithTwoWins();
  reviseTestResult(draft, 'C-B', null);
  reviseTestResult(draft, 'C-B', createResult('C', 'B'));
  assert.deepEqual(listLadderIds(draft), ['C', 'A', 'B']);
  assert.deepEqual(getFieldByUserId(draft, 'points'), { C: 20, A: 2, B: 2 });
});

test('a revision returns the other matches whose moves changed', () => {
  const { changedMatches } = reviseTestResult(createDraftWithTwoWins(), 'C-B', null);
  assert.deepEqual(changedMatches, [
    {
      matchId: 'C-A',
      effects: {
        C: { points: 10, fromClassPos: 3, toClassPos: 1 },
        A: { points: 2, fromClassPos: 1, toClassPos: 3 },
      },
    },
  ]);
});

test('correcting the winner to the challenger swaps the players as of the original post', () => {
  const draft = createTestDraft(['A', 'B', 'C']);
  applyResult(draft, createResult('B', 'C', { matchId: 'first', challengerId: 'C' }));
  applyResult(draft, createResult('B', 'A'));
  const { effects } = reviseTestResult(draft, 'first', createResult('C', 'B', { matchId: 'first' }));
  assert.deepEqual(listLadderIds(draft), ['B', 'C', 'A']);
  assert.deepEqual(effects.C, { points: 10, fromClassPos: 3, toClassPos: 2 });
});

test('voiding a match against a player who has left removes the remaining player’s points', () => {
  const draft = createDraftWithTwoWins();
  removePlayer(draft, 'A');
  reviseTestResult(draft, 'C-A', null);
  assert.deepEqual(getFieldByUserId(draft, 'points'), { C: 10, B: 2 });
});

test('voiding a match from before a player rejoined leaves their new totals at zero', () => {
  const draft = createDraftWithTwoWins();
  removePlayer(draft, 'C');
  addTestPlayer(draft, 'C');
  reviseTestResult(draft, 'C-A', null);
  assert.deepEqual(getTotals(draft, 'C'), { points: 0, wins: 0, losses: 0 });
  assert.deepEqual(listLadderIds(draft), ['A', 'B', 'C']);
});

test('a voided fixture can be posted again under the same matchId', () => {
  const draft = createTestDraft(['A', 'B']);
  const fixture = { matchId: 'final', type: 'tournament', challengerId: null };
  applyResult(draft, createResult('A', 'B', fixture));
  reviseTestResult(draft, 'final', null);
  applyResult(draft, createResult('B', 'A', fixture));
  assert.deepEqual(getFieldByUserId(draft, 'points'), { B: 15, A: 2 });
});
