import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { addLeaverToBracket, listScheduledFixtures } from '../../../functions/domain/bracket.js';
import { DRAW_SIZES, getMinEntryCount } from '../../../functions/domain/draw.js';
import { changeMatch, createDrawnTournament, getFixture, getPlayerIds, postWin } from './bracketFixtures.js';

// In a draw of 4, the semi-finals are seed1–seed4 and seed2–seed3.
const playSemiFinals = () => postWin(postWin(createDrawnTournament(4, 4), 1, 1, 'seed1'), 1, 2, 'seed2');
const playFinal = () => postWin(playSemiFinals(), 2, 1, 'seed1');

for (const drawSize of DRAW_SIZES) {
  test(`every legal entry count in a draw of ${drawSize} plays through to one champion`, () => {
    for (let entryCount = getMinEntryCount(drawSize); entryCount <= drawSize; entryCount += 1) {
      let tournament = createDrawnTournament(entryCount, drawSize);
      const loserIds = [];
      while (tournament.status !== 'finished') {
        const [{ round, slot, playerAId, playerBId }] = listScheduledFixtures(tournament);
        const isUpset = loserIds.length % 3 === 0;
        tournament = postWin(tournament, round, slot, isUpset ? playerBId : playerAId);
        loserIds.push(isUpset ? playerAId : playerBId);
      }
      const entrantIds = tournament.entries.map(({ userId }) => userId);
      assert.deepEqual([...loserIds, tournament.championId].sort(), entrantIds.sort());
      assert.deepEqual(listScheduledFixtures(tournament), []);
    }
  });
}

test('a bye and an unknown opponent are different states', () => {
  const tournament = createDrawnTournament(6, 8);
  const describeSideB = ({ status, playerBId, byeSide }) => ({ status, playerBId, byeSide });
  assert.deepEqual(describeSideB(getFixture(tournament, 1, 1)), {
    status: 'bye',
    playerBId: null,
    byeSide: 'b',
  });
  assert.deepEqual(describeSideB(getFixture(tournament, 2, 1)), {
    status: 'waiting',
    playerBId: null,
    byeSide: null,
  });
});

test('a winner advances to the next round at slot ⌈slot / 2⌉', () => {
  const tournament = postWin(createDrawnTournament(6, 8), 1, 4, 'seed6');
  assert.deepEqual(getPlayerIds(tournament, 2, 2), ['seed2', 'seed6']);
});

test('the status goes from drawn to in_progress to finished', () => {
  const statuses = [createDrawnTournament(3, 4), playSemiFinals(), playFinal()].map(({ status }) => status);
  assert.deepEqual(statuses, ['drawn', 'in_progress', 'finished']);
});

test('a disputed final has no champion', () => {
  const { status, championId } = changeMatch(playFinal(), 2, 1, { status: 'disputed' });
  assert.deepEqual({ status, championId }, { status: 'in_progress', championId: null });
});

test('a changed pairing gets a new match id', () => {
  const original = playSemiFinals();
  const corrected = changeMatch(original, 1, 1, { status: 'confirmed', winnerId: 'seed4' });
  assert.notEqual(getFixture(corrected, 2, 1).matchId, getFixture(original, 2, 1).matchId);
});

test('a correction with the same winner keeps the next match', () => {
  const original = playSemiFinals();
  const corrected = changeMatch(original, 1, 1, { status: 'confirmed', walkover: true });
  assert.deepEqual(getFixture(corrected, 2, 1), getFixture(original, 2, 1));
});

describe('after the next match was played', () => {
  test('voiding it takes a disputed winner out', () => {
    const disputed = changeMatch(playFinal(), 1, 1, { status: 'disputed' });
    assert.deepEqual(getPlayerIds(changeMatch(disputed, 2, 1, { status: 'void' }), 2, 1), [null, 'seed2']);
  });

  test('voiding it reopens an earlier match that was voided before', () => {
    const voided = changeMatch(changeMatch(playFinal(), 1, 1, { status: 'void' }), 2, 1, { status: 'void' });
    assert.deepEqual(
      voided.fixtures.map(({ status }) => status),
      ['scheduled', 'played', 'waiting'],
    );
  });

  test('a result beyond a bye also fixes the winner', () => {
    let tournament = addLeaverToBracket(createDrawnTournament(5, 8), 'seed1');
    tournament = postWin(postWin(postWin(tournament, 1, 2, 'seed4'), 2, 2, 'seed2'), 3, 1, 'seed4');
    assert.throws(() => changeMatch(tournament, 1, 2, { status: 'confirmed', winnerId: 'seed5' }), {
      reason: 'later-match-played',
    });
  });
});

describe('a leaver', () => {
  test('whose disputed win is confirmed becomes a bye in the next round', () => {
    const disputed = addLeaverToBracket(changeMatch(playSemiFinals(), 1, 1, { status: 'disputed' }), 'seed1');
    assert.equal(changeMatch(disputed, 1, 1, { status: 'confirmed' }).championId, 'seed2');
  });

  test('whose match is voided gives the opponent a bye', () => {
    const voided = changeMatch(addLeaverToBracket(playFinal(), 'seed1'), 2, 1, { status: 'void' });
    assert.equal(getFixture(voided, 2, 1).status, 'bye');
    assert.equal(voided.championId, 'seed2');
  });

  test('who became champion by a bye stays the champion', () => {
    assert.equal(
      addLeaverToBracket(addLeaverToBracket(playSemiFinals(), 'seed2'), 'seed1').championId,
      'seed1',
    );
  });
});
