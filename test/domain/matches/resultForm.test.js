import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createChallengeMatch } from '../../../functions/domain/matches.js';
import { createResultFormSchema, toFormValues, toOutcome } from '../../../functions/domain/resultForm.js';
import { isFieldComplete, listScoreFields } from '../../../utils/scoreFields.js';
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

  for (const [description, score, key, previousDigits, expected] of [
    ['one game', '6-1', 'b', '', true],
    ['a first tiebreak score of 7', '7-6(7-0)', 'tbA', '', true],
    ['a first tiebreak score of 1', '7-6(1-0)', 'tbA', '', false],
    ['1 against 7', '7-6(7-1)', 'tbB', '', true],
    ['1 against 12', '7-6(12-1)', 'tbB', '', false],
    ['10 against 12', '7-6(12-10)', 'tbB', '1', true],
    ['a retyped 2', '7-6(2-0)', 'tbA', '2', false],
  ]) {
    test(`${description} ${expected ? 'moves' : 'keeps'} the focus`, () => {
      const values = createValues(score);
      const field = listScoreFields(values).find((candidate) => candidate.key === key);
      assert.equal(isFieldComplete(values, field, previousDigits), expected);
    });
  }
});
