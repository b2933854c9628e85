import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import fc from 'fast-check';
import {
  findScoreIssue,
  formatScore,
  getOppositeSide,
  judgeScore,
  orientSets,
} from '../../../functions/domain/score.js';
import { parseSets } from '../../support/scores.js';

function testValidScores(rows, options) {
  for (const [score, expectedWinner] of rows) {
    test(`accepts ${score}`, () => {
      assert.deepEqual(judgeScore(parseSets(score), options), { winner: expectedWinner });
    });
  }
}

function testInvalidScores(rows, options) {
  for (const [score, expectedError] of rows) {
    test(`refuses ${score}`, () => {
      assert.match(judgeScore(parseSets(score), options).error, expectedError);
    });
  }
}

describe('a played match', () => {
  testValidScores([
    ['6-4 6-3', 'a'],
    ['0-6 5-7', 'b'],
    ['6-4 3-6 7-5', 'a'],
    ['7-6(7-5) 6-0', 'a'],
    ['7-6(12-10) 6-0', 'a'],
    ['6-7(0-7) 6-1 6-7(6-8)', 'b'],
  ]);

  testInvalidScores([
    ['7-6 6-3', /^Set 1: 7–6 needs a tiebreak score/],
    ['6-3 7-6(7-6)', /^Set 2: a tiebreak isn’t over at 7–6/],
    ['6-3 7-6(6-4)', /^Set 2: a tiebreak isn’t over at 6–4/],
    ['6-3 7-6(10-3)', /^Set 2: a tiebreak can’t end 10–3/],
    ['6-3 7-6(5-7)', /^Set 2: the tiebreak’s winner wins the set/],
    ['7-5(7-3) 6-3', /^Set 1: only a 7–6 set has a tiebreak/],
    ['6-4(0-0) 6-3', /^Set 1: only a 7–6 set has a tiebreak/],
    ['6-5 6-3', /^Set 1: 6–5 isn’t a finished set/],
    ['6-6 6-3', /^Set 1: 6–6 isn’t a finished set/],
    ['6-3 8-6', /^Set 2: a set can’t end 8–6/],
    ['7-4 6-3', /^Set 1: a set can’t end 7–4/],
    ['6-4 6-3 6-2', /^Set 3: the match was already won after set 2/],
    ['6-4 3-6 6-2 6-2', /^Set 4: the match was already won after set 3/],
    ['6-4', /^Set 2: the score is missing/],
    ['6-4 3-6', /^Set 3: the score is missing/],
    ['6-4 3-6 1-0(10-8)', /^Set 3: this arena plays a full third set/],
  ]);

  test('accepts exactly the seven set scores of the rules', () => {
    const counts = Array.from({ length: 13 }, (_, count) => count);
    const winsMatch = (set) => judgeScore([set, { a: 6, b: 0 }]).winner === 'a';
    const acceptedScores = counts
      .flatMap((a) => counts.map((b) => ({ a, b })))
      .filter((set) => winsMatch(set) || winsMatch({ ...set, tbA: 7, tbB: 0 }))
      .map(({ a, b }) => `${a}-${b}`);
    assert.deepEqual(acceptedScores, ['6-0', '6-1', '6-2', '6-3', '6-4', '7-5', '7-6']);
  });

  test('refuses a tiebreak score for one player only', () => {
    assert.match(judgeScore([{ a: 7, b: 6, tbB: 5 }]).error, /^Set 1: enter both players’ points/);
  });
});

describe('where match tiebreaks are allowed', () => {
  const options = { allowMatchTiebreak: true };

  testValidScores(
    [
      ['6-4 3-6 1-0(10-8)', 'a'],
      ['6-4 3-6 0-1(12-14)', 'b'],
      ['6-4 3-6 6-2', 'a'],
    ],
    options,
  );

  testInvalidScores(
    [
      ['6-4 3-6 1-0(10-9)', /^Set 3: a match tiebreak isn’t over at 10–9/],
      ['6-4 3-6 1-0(7-5)', /^Set 3: a match tiebreak isn’t over at 7–5/],
      ['6-4 3-6 1-0(13-10)', /^Set 3: a match tiebreak can’t end 13–10/],
      ['6-4 3-6 1-0(8-10)', /^Set 3: the match tiebreak’s winner wins the set/],
      ['6-4 1-0(10-8)', /^Set 2: a match tiebreak can only replace the third set/],
    ],
    options,
  );
});

describe('when player A retired', () => {
  const options = { retiredSide: 'a' };

  testValidScores(
    ['0-0', '6-4', '6-4 5-0', '6-4 6-5', '6-4 6-6', '6-4 3-6', '6-4 3-6 1-0'].map((score) => [score, 'b']),
    options,
  );

  testInvalidScores(
    [
      ['5-4 2-1', /^Set 1: 5–4 isn’t a finished set/],
      ['7-6 2-1', /^Set 1: 7–6 needs a tiebreak score/],
      ['6-4 7-3', /^Set 2: a set can’t end 7–3/],
      ['4-6 3-6', /^Set 2: this set finished the match/],
    ],
    options,
  );
});

describe('arbitrary input', () => {
  const valueArbitrary = fc.oneof(
    { arbitrary: fc.nat(8), weight: 6 },
    fc.anything({ withBigInt: true, withNullPrototype: true }),
  );
  const setArbitrary = fc.record(
    { a: valueArbitrary, b: valueArbitrary, tbA: valueArbitrary, tbB: valueArbitrary },
    { requiredKeys: [] },
  );

  for (const games of ['6', 6.5, -6, NaN, Infinity, true, [6]]) {
    test(`refuses ${typeof games} ${games} as a game count`, () => {
      assert.deepEqual(
        judgeScore([
          { a: games, b: 4 },
          { a: 6, b: 3 },
        ]),
        { error: 'Set 1: enter the games as whole numbers.' },
      );
    });
  }

  test('returns a winner or an error that names a set', () => {
    const setsArbitrary = fc.oneof(fc.anything(), fc.array(fc.option(setArbitrary), { maxLength: 4 }));
    fc.assert(
      fc.property(setsArbitrary, fc.anything(), (sets, options) => {
        const { winner, error } = judgeScore(sets, options);
        assert.match(winner ?? error, /^(a|b|Set \d: .+)$/);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  test('gives the opposite verdict when the sides are swapped', () => {
    const scoreArbitrary = fc.array(
      fc.constantFrom('6-4', '2-6', '7-5', '6-5', '7-6', '6-7(5-7)', '7-6(5-7)'),
      { minLength: 1, maxLength: 3 },
    );
    fc.assert(
      fc.property(scoreArbitrary, (setScores) => {
        const sets = parseSets(setScores.join(' '));
        const { winner } = judgeScore(sets);
        assert.equal(judgeScore(orientSets(sets, 'b')).winner, winner && getOppositeSide(winner));
      }),
      { seed: 1 },
    );
  });
});

describe('findScoreIssue', () => {
  for (const [score, expectedTopic] of [
    ['6-5', 'games'],
    ['7-6', 'tiebreak'],
    ['6-4 3-6 1-0(10-9)', 'match-tiebreak'],
  ]) {
    test(`gives ${score} the topic ${expectedTopic}`, () => {
      assert.equal(findScoreIssue(parseSets(score), { allowMatchTiebreak: true }).topic, expectedTopic);
    });
  }
});

describe('formatScore', () => {
  test('shows the loser’s tiebreak points', () => {
    assert.equal(formatScore({ sets: parseSets('6-4 7-6(7-5)') }), '6–4 7–6(5)');
  });

  test('puts the given side first', () => {
    assert.equal(formatScore({ sets: parseSets('6-4 3-6 1-0(10-8)') }, 'b'), '4–6 6–3 [8–10]');
  });

  test('marks a retirement', () => {
    assert.equal(formatScore({ sets: parseSets('6-4 1-0'), retired: true }), '6–4 1–0 ret.');
  });

  test('names a walkover', () => {
    assert.equal(formatScore({ sets: [], walkover: true }), 'Walkover');
  });
});
