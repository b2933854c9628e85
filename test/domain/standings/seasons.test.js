import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { getSeasonPrompt, getSeasonRefusalReason } from '../../../functions/domain/seasons.js';
import { endAbsence, startAbsence } from '../../../functions/domain/standingsDraft/away.js';
import { applyResult } from '../../../functions/domain/standingsDraft/results.js';
import { beginSeason, finishSeason } from '../../../functions/domain/standingsDraft/seasons.js';
import {
  createResult,
  createTestDraft,
  getFieldByUserId,
  getSeasonDate,
  listLadderIds,
  reviseTestResult,
  SEASON,
} from './testDraft.js';

const CLOSED_SEASON = { ...SEASON, status: 'closed' };
const NEXT_SEASON = {
  id: 'summer',
  name: 'Summer',
  startDate: '2027-07-15',
  endDate: '2027-09-30',
  status: 'upcoming',
};

describe('getSeasonRefusalReason', () => {
  const BERLIN_MIDNIGHT_AFTER_END = Date.parse('2027-05-31T22:00Z');

  test('the last day counts until midnight in the arena’s timezone', () => {
    assert.equal(getSeasonRefusalReason(SEASON, 'Europe/Berlin', BERLIN_MIDNIGHT_AFTER_END - 1), null);
    assert.equal(getSeasonRefusalReason(SEASON, 'Europe/Berlin', BERLIN_MIDNIGHT_AFTER_END), 'season-ended');
  });

  test('a closed season accepts nothing, even within its dates', () => {
    const now = Date.parse('2027-04-01T12:00Z');
    assert.equal(getSeasonRefusalReason(CLOSED_SEASON, 'Europe/Berlin', now), 'no-active-season');
  });
});

describe('getSeasonPrompt', () => {
  const PROMPT_CASES = [
    ['on the active season’s last day', SEASON, [], '2027-05-31', undefined],
    ['after the active season’s last day', SEASON, [], '2027-06-01', 'close'],
    ['with no upcoming season', CLOSED_SEASON, [CLOSED_SEASON], '2027-06-01', 'plan'],
    ['before the next season’s first day', CLOSED_SEASON, [NEXT_SEASON], '2027-07-14', undefined],
    ['on the next season’s first day', CLOSED_SEASON, [NEXT_SEASON], '2027-07-15', 'start'],
    ['after the next season’s last day', CLOSED_SEASON, [NEXT_SEASON], '2027-10-01', 'plan'],
  ];

  for (const [situation, currentSeason, seasons, today, expectedAction] of PROMPT_CASES) {
    test(`${situation}, the action is ${expectedAction ?? 'none'}`, () => {
      assert.equal(getSeasonPrompt(currentSeason, seasons, today)?.action, expectedAction);
    });
  }
});

describe('closing and starting', () => {
  /** From A,B,C: C beats B, then the season closes. */
  function createClosedDraft() {
    const draft = createTestDraft(['A', 'B', 'C']);
    applyResult(draft, createResult('C', 'B'));
    finishSeason(draft, SEASON.endDate);
    return draft;
  }

  test('closing returns away players, and those past 30 days go to the bottom in their order', () => {
    const draft = createTestDraft(['A', 'B', 'C', 'D']);
    applyResult(draft, createResult('B', 'D', { type: 'friendly', challengerId: null }));
    startAbsence(draft, 'B', { today: getSeasonDate(0), until: null });
    startAbsence(draft, 'A', { today: getSeasonDate(5), until: null });
    startAbsence(draft, 'C', { today: getSeasonDate(30), until: null });
    finishSeason(draft, getSeasonDate(40));
    assert.deepEqual(getFieldByUserId(draft, 'classPos'), { C: 1, D: 2, A: 3, B: 4 });
  });

  test('closing early moves the end date to that day', () => {
    const draft = createTestDraft(['A']);
    finishSeason(draft, '2027-04-10');
    assert.deepEqual(draft.standings.season, { ...CLOSED_SEASON, endDate: '2027-04-10' });
  });

  test('the next season starts at zero points, with the ladders carried over', () => {
    const draft = createClosedDraft();
    beginSeason(draft, NEXT_SEASON, NEXT_SEASON.startDate);
    assert.deepEqual(listLadderIds(draft), ['A', 'C', 'B']);
    assert.deepEqual(getFieldByUserId(draft, 'overallPos'), { A: 1, B: 2, C: 3 });
    for (const fieldName of ['points', 'wins', 'losses', 'overallMove', 'classMove']) {
      assert.deepEqual(getFieldByUserId(draft, fieldName), { A: 0, B: 0, C: 0 }, fieldName);
    }
  });

  test('a dispute in the next season replays from the carried-over ladder', () => {
    const draft = createClosedDraft();
    beginSeason(draft, NEXT_SEASON, NEXT_SEASON.startDate);
    applyResult(draft, createResult('C', 'A'));
    reviseTestResult(draft, 'C-A', null);
    assert.deepEqual(listLadderIds(draft), ['A', 'C', 'B']);
  });

  test('days away between seasons do not count', () => {
    const draft = createClosedDraft();
    startAbsence(draft, 'A', { today: '2027-06-01', until: null });
    beginSeason(draft, NEXT_SEASON, '2027-07-15');
    endAbsence(draft, 'A', '2027-07-20');
    assert.deepEqual(listLadderIds(draft), ['A', 'C', 'B']);
  });

  test('a season whose last day has passed cannot start', () => {
    assert.throws(() => beginSeason(createClosedDraft(), NEXT_SEASON, '2027-10-01'), {
      reason: 'season-dates-passed',
    });
  });
});
