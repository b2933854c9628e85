import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getChallengeAction, getVisibleRefusalReason } from '../../../utils/challengeAction.js';

const createEligibility = (reason, status, opponentId = 'neighbour') => ({
  target: { userId: 'neighbour' },
  challenge: status ? { id: 'challenge', status, playerIds: ['viewer', opponentId] } : null,
  reason,
});

const ROUTE_CASES = [
  ['an eligible player', createEligibility(null), 'ChallengeNew'],
  ['a pending challenge', createEligibility('challenge-open', 'pending'), 'ChallengeDetail'],
  ['an accepted challenge', createEligibility('challenge-open', 'accepted'), 'ResultEntry'],
  [
    'an accepted challenge past the season’s end',
    createEligibility('season-ended', 'accepted'),
    'ChallengeDetail',
  ],
  ['a closed season', createEligibility('no-active-season'), undefined],
];

for (const [situation, eligibility, expectedRoute] of ROUTE_CASES) {
  test(`the route for ${situation} is ${expectedRoute ?? 'none'}`, () => {
    assert.equal(getChallengeAction(eligibility, 'viewer')?.route, expectedRoute);
  });
}

test('an open challenge with the neighbour needs no explanation', () => {
  assert.equal(getVisibleRefusalReason(createEligibility('challenge-open', 'pending')), null);
});

test('an open challenge with a former neighbour is explained, and its button follows that player', () => {
  const eligibility = createEligibility('challenge-open', 'accepted', 'former-neighbour');
  assert.equal(getVisibleRefusalReason(eligibility), 'challenge-open');
  assert.equal(getChallengeAction(eligibility, 'viewer').opponentId, 'former-neighbour');
});
