import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createChallenge } from '../../../functions/domain/challenges.js';
import { createChallengeMatch } from '../../../functions/domain/matches.js';
import { DAY_MS, HOUR_MS } from '../../../functions/domain/time.js';
import { buildAgenda, requiresAction } from '../../../utils/agenda.js';
import { parseSets } from '../../support/scores.js';

const NOW = Date.parse('2027-03-17T12:00Z');
const ARENA = { timezone: 'UTC', courts: [{ id: 'centre', name: 'Centre Court' }] };
const NAMES = { ana: 'Ana Alves', ben: 'Ben Braun' };
const CHALLENGE = {
  id: 'first',
  ...createChallenge({ challengerId: 'ben', challengedId: 'ana', offeredStarts: [] }, NOW),
};
const MATCH = {
  ...createChallengeMatch(CHALLENGE),
  status: 'posted',
  winnerId: 'ben',
  sets: parseSets('6-4 6-3'),
  disputeBy: NOW + DAY_MS,
};
const FIXTURE = { ...createChallengeMatch(CHALLENGE), id: 'final', tournamentId: 'cup' };

const listItems = (userId, { challenges = [], matches = [] }) =>
  buildAgenda({
    challenges,
    matches,
    member: { userId, arena: ARENA, getPlayerName: (playerId) => NAMES[playerId] },
    getFixtureLabel: () => 'Cup final',
    now: NOW,
  });

const summarizeItem = (item) => [item.title, item.subtitle, requiresAction(item)];

describe('a pending challenge', () => {
  for (const [userId, offeredStarts, expected] of [
    ['ana', [], ['Ben challenged you', 'Accept or decline', true]],
    ['ana', [NOW + DAY_MS], ['Ben challenged you', '1 time offered', true]],
    ['ben', [], ['You challenged Ana', 'Waiting for an answer', false]],
  ]) {
    test(`reads "${expected[1]}" for ${userId}`, () => {
      const [item] = listItems(userId, { challenges: [{ ...CHALLENGE, offeredStarts }] });
      assert.deepEqual(summarizeItem(item), expected);
    });
  }
});

describe('an accepted challenge', () => {
  const createLink = (hourOffset) => ({
    courtId: 'centre',
    start: NOW + hourOffset * HOUR_MS,
    end: NOW + (hourOffset + 1) * HOUR_MS,
  });

  for (const [description, bookings, expectedSubtitle] of [
    [
      'shows its earliest booking',
      { ana: createLink(3), ben: createLink(2) },
      'Wed 17 Mar, 14:00 · Centre Court',
    ],
    ['shows a booking in progress', { ana: createLink(-0.5) }, 'Wed 17 Mar, 11:30 · Centre Court'],
    [
      'skips an ended booking',
      { ana: createLink(-2), ben: createLink(2) },
      'Wed 17 Mar, 14:00 · Centre Court',
    ],
    ['shows no time once every booking has ended', { ana: createLink(-2) }, 'Post the result, or book again'],
    ['asks for a court without a booking', {}, 'Book a court, then post the result'],
  ]) {
    test(description, () => {
      const [item] = listItems('ana', { challenges: [{ ...CHALLENGE, status: 'accepted', bookings }] });
      assert.equal(item.subtitle, expectedSubtitle);
    });
  }
});

describe('a result', () => {
  for (const [userId, fields, expected] of [
    ['ana', { requiredAction: 'review' }, ['Check result v Ben', 'You lost · 4–6 3–6', true]],
    [
      'ana',
      { requiredAction: 'review', walkover: true },
      ['Check result v Ben', 'You didn’t play · Walkover', true],
    ],
    ['ana', { requiredAction: 'agree' }, ['Ben sent a friendly score', 'You lost · 4–6 3–6', true]],
    ['ana', { status: 'disputed' }, ['Disputed match with Ben', 'An organizer will settle it', false]],
    ['ben', {}, ['Waiting for Ana to check', 'You won · 6–4 6–3', false]],
    ['ben', { walkover: true }, ['Waiting for Ana to check', 'You won · Walkover', false]],
  ]) {
    test(`with ${JSON.stringify(fields)} reads "${expected[1]}" for ${userId}`, () => {
      const [item] = listItems(userId, { matches: [{ ...MATCH, ...fields }] });
      assert.deepEqual(summarizeItem(item), expected);
    });
  }
});

test('items are ordered by deadline, with a fixture last', () => {
  const items = listItems('ana', { challenges: [CHALLENGE], matches: [FIXTURE, MATCH] });
  assert.deepEqual(
    items.map(({ route }) => route),
    ['MatchDetail', 'ChallengeDetail', 'ResultEntry'],
  );
});
