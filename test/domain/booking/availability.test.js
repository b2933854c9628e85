import assert from 'node:assert/strict';
import { test } from 'node:test';
import { buildDayRows, findFreeCell } from '../../../functions/domain/availability.js';
import { HOUR_MS } from '../../../functions/domain/time.js';

const DATE = '2027-03-17';
const ARENA = {
  openTime: '16:00',
  closeTime: '20:00',
  timezone: 'UTC',
  courts: [
    { id: 'closed', name: 'Closed', active: false },
    { id: 'one', name: 'One', active: true },
    { id: 'two', name: 'Two', active: true },
  ],
};

const toTimestamp = (time) => Date.parse(`${DATE}T${time}Z`);
const createBlock = (startTime, endTime, overrides) => ({
  courtIds: ['one'],
  dates: [DATE],
  startTime,
  endTime,
  ...overrides,
});
const buildRows = (sources, time = '12:00') =>
  buildDayRows({ arena: ARENA, date: DATE, day: null, blocks: [], ...sources }, toTimestamp(time));
const listFirstCourtStates = (rows) => rows.map(({ cells }) => cells[0].state);

test('an inactive court has no column', () => {
  assert.deepEqual(
    buildRows({})[0].cells.map(({ courtId }) => courtId),
    ['one', 'two'],
  );
});

test('the allowance distinguishes own and watched slots from other bookings', () => {
  const [ownStart, watchedStart, otherStart] = ['16:00', '17:00', '18:00'].map(toTimestamp);
  const rows = buildRows({
    day: { booked: { one: [ownStart, watchedStart, otherStart] } },
    allowance: {
      bookings: { own: { id: 'own', courtId: 'one', start: ownStart, end: ownStart + HOUR_MS } },
      watches: [{ courtId: 'one', start: watchedStart }],
    },
  });
  assert.deepEqual(listFirstCourtStates(rows), ['mine', 'watching', 'booked', 'free']);
});

test('a slot is past from the instant it starts', () => {
  assert.deepEqual(listFirstCourtStates(buildRows({}, '17:00')), ['past', 'past', 'free', 'free']);
});

test('a block covers every slot that it touches', () => {
  const rows = buildRows({ blocks: [createBlock('17:30', '18:30')] });
  assert.deepEqual(listFirstCourtStates(rows), ['free', 'blocked', 'blocked', 'free']);
});

test('a block does not cover an adjacent slot', () => {
  const rows = buildRows({ blocks: [createBlock('17:00', '18:00')] });
  assert.deepEqual(listFirstCourtStates(rows), ['free', 'blocked', 'free', 'free']);
});

test('a block that starts the day before covers slots until it ends', () => {
  const rows = buildRows({ blocks: [createBlock('19:00', '17:00', { dates: ['2027-03-16'] })] });
  assert.deepEqual(listFirstCourtStates(rows), ['blocked', 'free', 'free', 'free']);
});

test('a block dated the next day covers overnight slots', () => {
  const rows = buildRows({
    arena: { ...ARENA, openTime: '23:00', closeTime: '01:00' },
    blocks: [createBlock('00:00', '01:00', { dates: ['2027-03-18'] })],
  });
  assert.deepEqual(listFirstCourtStates(rows), ['free', 'blocked']);
});

test('findFreeCell skips a booked court', () => {
  const start = toTimestamp('17:00');
  assert.equal(findFreeCell(buildRows({ day: { booked: { one: [start] } } }), start).courtId, 'two');
});

test('findFreeCell returns null under a block of all courts', () => {
  const rows = buildRows({ blocks: [createBlock('16:00', '20:00', { courtIds: null })] });
  assert.equal(findFreeCell(rows, toTimestamp('17:00')), null);
});
