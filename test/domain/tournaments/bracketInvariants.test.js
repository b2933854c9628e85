import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { addLeaverToBracket, listScheduledFixtures } from '../../../functions/domain/bracket.js';
import { findDrawSize } from '../../../functions/domain/draw.js';
import { changeMatch, createDrawnTournament, getFixture, postWin } from './bracketFixtures.js';

// A match's new status → the fixture statuses that allow it.
const SOURCE_STATUSES = {
  posted: ['scheduled'],
  disputed: ['played'],
  confirmed: ['played', 'disputed', 'void'],
  void: ['played', 'disputed'],
};

const actionArbitrary = fc.record({
  type: fc.constantFrom('posted', 'posted', 'posted', 'posted', 'disputed', 'confirmed', 'void', 'leave'),
  targetIndex: fc.nat(),
  winnerField: fc.constantFrom('playerAId', 'playerBId'),
});

function applyAction(tournament, { type, targetIndex, winnerField }) {
  const selectTarget = (candidates) => candidates[targetIndex % candidates.length];
  if (type === 'leave') return addLeaverToBracket(tournament, selectTarget(tournament.entries).userId);
  const fixture = selectTarget(
    tournament.fixtures.filter(({ status }) => SOURCE_STATUSES[type].includes(status)),
  );
  if (!fixture) return tournament;
  try {
    return changeMatch(tournament, fixture.round, fixture.slot, {
      status: type,
      winnerId: fixture[winnerField],
    });
  } catch (error) {
    if (error.reason === 'later-match-played') return tournament;
    throw error;
  }
}

function assertConsistent(tournament) {
  for (const { round, slot, playerAId, playerBId } of tournament.fixtures) {
    if (round === 1) continue;
    if (playerAId) assert.equal(playerAId, getFixture(tournament, round - 1, 2 * slot - 1).winnerId);
    if (playerBId) assert.equal(playerBId, getFixture(tournament, round - 1, 2 * slot).winnerId);
  }
  const scheduledIds = listScheduledFixtures(tournament).flatMap(({ playerAId, playerBId }) => [
    playerAId,
    playerBId,
  ]);
  const userIds = [...scheduledIds, ...tournament.leaverIds];
  assert.equal(new Set(userIds).size, userIds.length, 'A player is scheduled twice, or after leaving');
}

function playToEnd(tournament) {
  const fixture = tournament.fixtures.find(({ status }) => status === 'scheduled' || status === 'disputed');
  if (!fixture) return tournament;
  return playToEnd(postWin(tournament, fixture.round, fixture.slot, fixture.winnerId ?? fixture.playerAId));
}

test('any sequence of results, disputes, voids and leavers keeps the bracket consistent and playable', () => {
  const actionsArbitrary = fc.array(actionArbitrary, { minLength: 10, maxLength: 40 });
  const property = fc.property(fc.integer({ min: 3, max: 10 }), actionsArbitrary, (entryCount, actions) => {
    let tournament = createDrawnTournament(entryCount, findDrawSize(entryCount));
    for (const action of actions) {
      tournament = applyAction(tournament, action);
      assertConsistent(tournament);
    }
    assert.equal(playToEnd(tournament).status, 'finished');
  });
  fc.assert(property, { seed: 1, numRuns: 1000 });
});
