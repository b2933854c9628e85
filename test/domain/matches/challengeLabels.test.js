import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import {
  describeClosedChallenge,
  describeHeadToHead,
  describeStakes,
} from '../../../utils/challengeLabels.js';
import { createTestDraft } from '../standings/testDraft.js';

const NOW = Date.parse('2027-03-17T12:00Z');

describe('describeClosedChallenge', () => {
  for (const [challenge, expectedPattern] of [
    [{ status: 'declined' }, /was declined/],
    [{ status: 'played' }, /already been played/],
    [{ status: 'pending', respondBy: NOW - 1 }, /wasn’t answered within 72 hours/],
    [{ status: 'accepted', playBy: NOW - 1 }, /wasn’t played within 14 days/],
    [{ status: 'cancelled', cancelCause: 'withdrawn' }, /challenger withdrew/],
    [{ status: 'cancelled', cancelCause: 'organizer' }, /organizer cancelled/],
    [{ status: 'cancelled', cancelCause: 'away' }, /set away/],
    [{ status: 'cancelled', cancelCause: 'left' }, /left the arena/],
    [{ status: 'cancelled', cancelCause: 'season-closed' }, /season closed/],
  ]) {
    test(`says "${expectedPattern.source}"`, () =>
      assert.match(describeClosedChallenge(challenge, NOW), expectedPattern));
  }
});

describe('describeStakes', () => {
  const describeFor = (userId, ladderIds) =>
    describeStakes(
      { challengerId: 'ben', challengedId: 'ana' },
      { standings: createTestDraft(ladderIds).standings, userId, getPlayerName: () => 'Ben Braun' },
    );

  for (const [userId, expected] of [
    ['ben', 'If you win, you swap places.'],
    ['ana', 'If Ben wins, you swap places.'],
    ['organizer', 'If Ben wins, they swap places.'],
  ]) {
    test(`addresses ${userId}`, () => assert.equal(describeFor(userId, ['ana', 'ben']), expected));
  }

  test('promises no swap once the challenger is higher', () => {
    assert.equal(describeFor('ben', ['ben', 'ana']), 'The ladder has moved, so only points are at stake.');
  });
});

describe('describeHeadToHead', () => {
  for (const [wins, losses, expected] of [
    [0, 0, 'You haven’t played yet'],
    [2, 2, 'You’re level at 2–2'],
    [3, 1, 'You lead 3–1'],
    [0, 1, 'You trail 0–1'],
  ]) {
    test(`says "${expected}"`, () => assert.equal(describeHeadToHead({ wins, losses }), expected));
  }
});
