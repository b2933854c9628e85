import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createChallengeMatch } from '../../../functions/domain/matches.js';
import {
  canChooseDecider,
  createResultFormSchema,
  toFormValues,
  toOutcome,
} from '../../../functions/domain/resultForm.js';
import { enterScoreText, findScoreField, listScoreFields } from '../../../utils/scoreFields.js';
import { parseSets } from '../../support/scores.js';

const match = createChallengeMatch({ id: 'match', challengerId: 'ana', challengedId: 'ben' });

const createValues = (score, fields) => ({
  ...toFormValues({ ...match, sets: parseSets(score) }, 'a'),
  ...fields,
});

describe('form values', () => {
  const OUTCOMES = {
    'a tiebreak set': { sets: parseSets('6-4 7-6(12-10)'), winnerId: 'ana' },
    'a match tiebreak': { sets: parseSets('6-4 3-6 0-1(8-10)'), winnerId: 'ben' },
    'a retirement in the first set': { sets: parseSets('3-0'), retired: true, winnerId: 'ben' },
    'a walkover': { sets: [], walkover: true, winnerId: 'ana' },
  };

  for (const [description, fields] of Object.entries(OUTCOMES)) {
    for (const topSide of ['a', 'b']) {
      test(`round-trip ${description} with side ${topSide} on top`, () => {
        const expectedOutcome = { retired: false, walkover: false, ...fields };
        const values = createResultFormSchema(true).parse(
          toFormValues({ ...match, ...expectedOutcome }, topSide),
        );
        assert.deepEqual(toOutcome(values, match, topSide), expectedOutcome);
      });
    }
  }

  test('typed by player B are stored with player A first', () => {
    const { sets, winnerId } = toOutcome(createValues('6-4 6-3'), match, 'b');
    assert.deepEqual({ sets, winnerId }, { sets: parseSets('4-6 3-6'), winnerId: 'ben' });
  });

  test('in a hidden tiebreak or third set are ignored', () => {
    assert.deepEqual(toOutcome(createValues('6-4(7-5) 6-3 2-6'), match, 'a').sets, parseSets('6-4 6-3'));
  });

  test('for a walkover require the absent player', () => {
    const { error } = createResultFormSchema(false).safeParse(createValues('6-5', { ending: 'walkover' }));
    assert.deepEqual(
      error.issues.map(({ path }) => path),
      [['loserSide']],
    );
  });
});

describe('score fields', () => {
  const listKeys = (values) =>
    listScoreFields(values)
      .map(({ key }) => key)
      .join(' ');

  test('include a tiebreak directly after its 7–6 set', () => {
    assert.equal(listKeys(createValues('7-6')), 'a b tbA tbB a b');
  });

  test('include a third set only at one set each', () => {
    assert.equal(listKeys(createValues('6-4 6-3')), 'a b a b');
    assert.equal(listKeys(createValues('6-4 3-6')), 'a b a b a b');
  });

  test('include no third set while the second is half typed', () => {
    const values = createValues('4-6');
    values.sets[1].a = '6';
    assert.equal(listKeys(values), 'a b a b');
  });
});

describe('the choice of third set, where match tiebreaks are not allowed,', () => {
  test('is hidden', () => assert.equal(canChooseDecider(createValues('6-4 3-6'), false), false));

  test('stays while a match tiebreak is selected', () => {
    assert.equal(canChooseDecider(createValues('6-4 3-6', { isMatchTiebreak: true }), false), true);
  });
});

describe('typing a score', () => {
  const createEmptyState = () => ({ ...toFormValues(match, 'a'), focusedName: 'sets.0.a' });
  const enterText = (state, name, text) => ({ ...state, ...enterScoreText(state, name, text) });
  // A field's digits are selected when it gains the focus, so a key replaces them unless they are incomplete.
  const typeText = (state, text) =>
    enterText(
      state,
      state.focusedName,
      state.isIncomplete ? findScoreField(state, state.focusedName).digits + text : text,
    );
  const typeKeys = (keys, state = createEmptyState()) => [...keys].reduce(typeText, state);
  const assertScore = (state, expectedScore) =>
    assert.deepEqual(toOutcome(state, match, 'a').sets, parseSets(expectedScore));

  for (const [keys, expectedScore] of [
    ['6463', '6-4 6-3'],
    [' 6-4, 6:3', '6-4 6-3'],
    ['٦٤６３', '6-4 6-3'],
    ['643675', '6-4 3-6 7-5'],
    ['767161', '7-6(7-1) 6-1'],
    ['76121061', '7-6(12-10) 6-1'],
    ['6791116', '6-7(9-11) 1-6'],
    ['6-7 (1-7) 1-6', '6-7(1-7) 1-6'],
    ['671716', '6-7(1-7) 1-6'],
  ]) {
    test(`reads the keys "${keys}" as ${expectedScore}`, () => assertScore(typeKeys(keys), expectedScore));
  }

  /** Returns each legal `[winnerPoints, loserPoints]` up to 20–18. */
  const listWinningScores = (targetPoints) =>
    Array.from({ length: 19 }, (_, loserPoints) => [Math.max(targetPoints, loserPoints + 2), loserPoints]);
  const toKeys = (score) => score.replace(/\D/g, '');

  for (const [high, low] of listWinningScores(7)) {
    for (const set of [`7-6(${high}-${low})`, `6-7(${low}-${high})`]) {
      test(`reads ${set} from its digits, whatever follows it`, () => {
        for (const score of [`${set} 1-6`, `${set} 6-1`, `${set} 0-6`, `6-4 3-6 ${set}`]) {
          assertScore(typeKeys(toKeys(score)), score);
        }
      });
    }
  }

  for (const [high, low] of listWinningScores(10)) {
    for (const [games, points] of [
      ['1-0', `${high}-${low}`],
      ['0-1', `${low}-${high}`],
    ]) {
      test(`reads the match tiebreak ${points} from its digits`, () => {
        const state = { ...typeKeys('6436'), isMatchTiebreak: true, focusedName: 'sets.2.tbA' };
        assertScore(typeKeys(toKeys(points), state), `6-4 3-6 ${games}(${points})`);
      });
    }
  }

  test('keeps the top row’s points when the bottom row’s field is tapped', () => {
    const state = typeKeys('1', { ...typeKeys('6436'), isMatchTiebreak: true, focusedName: 'sets.2.tbA' });
    assertScore(typeKeys('10', { ...state, focusedName: 'sets.2.tbB' }), '6-4 3-6 0-1(1-10)');
  });

  test('keeps an illegal tiebreak as typed', () => assertScore(typeKeys('7610361'), '7-6(10-3) 6-1'));

  test('spreads a pasted score over the fields', () => {
    assertScore(typeText(createEmptyState(), '7–6 (22–20) 3–6 6–4'), '7-6(22-20) 3-6 6-4');
  });

  test('releases the focus after the last digit', () => {
    assert.equal(typeKeys('6463').focusedName, null);
  });

  test('takes two digits in a retyped tiebreak field', () => {
    assert.equal(typeKeys('0', enterText(typeKeys('763'), 'sets.0.tbA', '3')).sets[0].tbA, '30');
  });
});
