import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getReturnDeadline } from '../../../functions/domain/away.js';
import { findChallengeTarget, findEntry } from '../../../functions/domain/standings.js';
import { endAbsence, endDueAbsences, startAbsence } from '../../../functions/domain/standingsDraft/away.js';
import { setPlayerClass } from '../../../functions/domain/standingsDraft/players.js';
import { applyResult } from '../../../functions/domain/standingsDraft/results.js';
import {
  createResult,
  createTestDraft,
  getFieldByUserId,
  getSeasonDate,
  listLadderIds,
  OTHER_CLASS_ID,
} from './testDraft.js';

/** A,B,C, with B away from the season's first day. */
function createDraftWithAbsence(until = null) {
  const draft = createTestDraft(['A', 'B', 'C']);
  startAbsence(draft, 'B', { today: getSeasonDate(0), until });
  return draft;
}

test('the players around an away player become neighbours', () => {
  const draft = createDraftWithAbsence();
  assert.deepEqual(getFieldByUserId(draft, 'classPos'), { A: 1, B: null, C: 2 });
  assert.equal(findChallengeTarget(draft.standings, 'C').userId, 'A');
});

test('an away player keeps their points and overall position', () => {
  const draft = createTestDraft(['A', 'B']);
  applyResult(draft, createResult('B', 'A'));
  startAbsence(draft, 'B', { today: getSeasonDate(0), until: null });
  const { points, overallPos } = findEntry(draft.standings, 'B');
  assert.deepEqual({ points, overallPos }, { points: 10, overallPos: 1 });
});

test('a player returns to their index after the players around it have swapped', () => {
  const draft = createDraftWithAbsence();
  applyResult(draft, createResult('C', 'A'));
  endAbsence(draft, 'B', getSeasonDate(10));
  assert.deepEqual(getFieldByUserId(draft, 'classPos'), { C: 1, B: 2, A: 3 });
});

for (const [dayCount, expectedIds] of [
  [30, ['A', 'B', 'C']],
  [31, ['A', 'C', 'B']],
]) {
  test(`after ${dayCount} days away the ladder is ${expectedIds}`, () => {
    const draft = createDraftWithAbsence();
    endAbsence(draft, 'B', getSeasonDate(dayCount));
    assert.deepEqual(listLadderIds(draft), expectedIds);
  });
}

test('the days of separate absences in a season add up', () => {
  const draft = createDraftWithAbsence();
  endAbsence(draft, 'B', getSeasonDate(20));
  startAbsence(draft, 'B', { today: getSeasonDate(40), until: null });
  endAbsence(draft, 'B', getSeasonDate(51));
  assert.deepEqual(listLadderIds(draft), ['A', 'C', 'B']);
});

test('the return deadline subtracts the days of earlier absences', () => {
  const draft = createDraftWithAbsence();
  endAbsence(draft, 'B', getSeasonDate(20));
  assert.equal(getReturnDeadline(findEntry(draft.standings, 'B'), getSeasonDate(40)), getSeasonDate(50));
});

test('changing the return date keeps the start of the absence', () => {
  const draft = createDraftWithAbsence();
  startAbsence(draft, 'B', { today: getSeasonDate(5), until: getSeasonDate(9) });
  assert.deepEqual(findEntry(draft.standings, 'B').away, {
    since: getSeasonDate(0),
    until: getSeasonDate(9),
  });
});

test('a return date of today is refused', () => {
  assert.throws(() => createDraftWithAbsence(getSeasonDate(0)), { reason: 'return-date-passed' });
});

test('an absence is not due before its return date', () => {
  const draft = createDraftWithAbsence(getSeasonDate(10));
  endDueAbsences(draft, getSeasonDate(9));
  assert.equal(findEntry(draft.standings, 'B').classPos, null);
});

test('an absence that is ended late counts only until its return date', () => {
  const draft = createDraftWithAbsence(getSeasonDate(30));
  endDueAbsences(draft, getSeasonDate(35));
  assert.equal(findEntry(draft.standings, 'B').classPos, 2);
});

test('a player who changes class while away stays unnumbered', () => {
  const draft = createDraftWithAbsence();
  setPlayerClass(draft, 'B', OTHER_CLASS_ID);
  assert.equal(findEntry(draft.standings, 'B').classPos, null);
  assert.deepEqual(listLadderIds(draft, OTHER_CLASS_ID), ['B']);
});
