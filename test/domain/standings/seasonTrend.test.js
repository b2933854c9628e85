import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createTrendSeries } from '../../../utils/seasonTrend.js';

const SUMMARIES = [
  { seasonName: 'Spring', closedAt: 3, finalOverallPos: 1, finalClassPos: 2, wins: 2, losses: 1 },
  { seasonName: 'Winter', closedAt: 2, finalOverallPos: 9, finalClassPos: 4, wins: 0, losses: 3 },
  { seasonName: 'Autumn', closedAt: 1, finalOverallPos: 15, finalClassPos: null, wins: 0, losses: 0 },
];

const listPointLabels = (metric) =>
  createTrendSeries(SUMMARIES, metric).points.map(({ seasonName, label }) => `${seasonName} ${label}`);

test('the points run from the oldest season to the latest', () => {
  assert.deepEqual(listPointLabels('overall'), ['Autumn 15th', 'Winter 9th', 'Spring 1st']);
});

test('first place is at the top of the axis, and the worst position is above its bottom', () => {
  const { points, maxValue } = createTrendSeries(SUMMARIES, 'overall');
  assert.deepEqual(
    points.map(({ value }) => value),
    [2, 8, maxValue],
  );
});

test('a season in no class has no class position', () => {
  assert.deepEqual(listPointLabels('class'), ['Winter 4th', 'Spring 2nd']);
});

test('a season without matches has no win rate, and one without wins has 0%', () => {
  assert.deepEqual(listPointLabels('winRate'), ['Winter 0%', 'Spring 67%']);
});
