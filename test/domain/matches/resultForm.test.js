import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { createChallengeMatch } from '../../../functions/domain/matches.js';
import { createResultFormSchema, toFormValues, toOutcome } from '../../../functions/domain/resultForm.js';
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

describe('typing a score', () => {
  const createEmptyState = () => ({ ...toFormValues(match, 'a'), focusedName: 'sets.0.a' });
  const enterText = (state, name, text) => ({ ...state, ...enterScoreText(state, name, text) });
  const appendText = (state, text) =>
    enterText(state, state.focusedName, findScoreField(state, state.focusedName).digits + text);
  const typeKeys = (keys, state = createEmptyState()) => [...keys].reduce(appendText, state);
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

  test('spreads a pasted score over the fields', () => {
    assertScore(appendText(createEmptyState(), '7–6 (22–20) 3–6 6–4'), '7-6(22-20) 3-6 6-4');
  });

  test('releases the focus after the last digit', () => {
    assert.equal(typeKeys('6463').focusedName, null);
  });

  test('takes two digits in a retyped tiebreak field', () => {
    assert.equal(typeKeys('0', enterText(typeKeys('762'), 'sets.0.tbA', '2')).sets[0].tbA, '20');
  });
});
