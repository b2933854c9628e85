import assert from 'node:assert/strict';
import { test } from 'node:test';
import { toTournamentFields, tournamentDetailsSchema } from '../../../functions/domain/tournaments.js';

const DETAILS = {
  name: 'Spring Open',
  classId: null,
  drawSize: 8,
  deadlineDate: '2027-03-28',
  deadlineTime: '18:00',
  startDate: '2027-03-28',
  endDate: '2027-03-28',
};

const listInvalidFields = (changes) =>
  tournamentDetailsSchema
    .safeParse({ ...DETAILS, ...changes })
    .error.issues.map(({ path }) => path.join('.'));

test('untidy input gives the same details as clean input', () => {
  const untidyDetails = { ...DETAILS, name: '  Spring \n Open ', deadlineTime: '6 pm' };
  assert.deepEqual(tournamentDetailsSchema.parse(untidyDetails), DETAILS);
});

test('the first day cannot precede the entry deadline', () => {
  assert.deepEqual(listInvalidFields({ startDate: '2027-03-27' }), ['startDate']);
});

test('the last day cannot precede the first', () => {
  assert.deepEqual(listInvalidFields({ endDate: '2027-03-27' }), ['endDate']);
});

test('the draw size must be one of the listed sizes', () => {
  assert.deepEqual(listInvalidFields({ drawSize: 6 }), ['drawSize']);
});

test('the entry deadline is read in the arena’s timezone, on the day that its clocks change', () => {
  assert.equal(toTournamentFields(DETAILS, 'Europe/Berlin').entryDeadline, Date.parse('2027-03-28T16:00Z'));
});
