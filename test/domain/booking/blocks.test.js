import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  blockInputSchema,
  buildBlock,
  dropEndedOccurrences,
  getOccurrence,
} from '../../../functions/domain/blocks.js';

const TIMEZONE = 'Europe/Berlin';
const WEEKLY_INPUT = {
  courtIds: ['one'],
  date: '2027-03-21',
  untilDate: '2027-04-04',
  startTime: '16:00',
  endTime: '18:00',
  reason: 'Coaching',
};
const weeklyBlock = buildBlock('coaching', WEEKLY_INPUT);

const getErrorMessage = (overrides) =>
  blockInputSchema.safeParse({ ...WEEKLY_INPUT, ...overrides }).error?.issues[0].message;

test('a weekly series includes its last date', () => {
  assert.deepEqual(weeklyBlock.dates, ['2027-03-21', '2027-03-28', '2027-04-04']);
});

test('a weekly series keeps its clock time across a daylight-saving change', () => {
  const starts = weeklyBlock.dates.map((date) => getOccurrence(weeklyBlock, date, TIMEZONE).start);
  assert.deepEqual(starts, ['2027-03-21T15:00Z', '2027-03-28T14:00Z', '2027-04-04T14:00Z'].map(Date.parse));
});

test('an occurrence in progress is kept, and an ended one is dropped', () => {
  const [block] = dropEndedOccurrences([weeklyBlock], TIMEZONE, Date.parse('2027-03-28T15:00Z'));
  assert.deepEqual(block.dates, ['2027-03-28', '2027-04-04']);
});

test('a series cannot end before it starts', () => {
  assert.equal(getErrorMessage({ untilDate: '2027-03-20' }), 'Pick a date on or after the first one.');
});

test('a series cannot run for more than a year', () => {
  assert.equal(getErrorMessage({ untilDate: '2028-04-01' }), 'A weekly block can run for at most a year.');
});
