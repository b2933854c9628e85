import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ARTICLES } from '../../../utils/guide/articles.js';
import { searchGuide } from '../../../utils/guide/search.js';
import searches from './searches.json' with { type: 'json' };

const MIN_HIT_RATE = 0.9;

const searchIds = (text) => searchGuide(text).map(({ id }) => id);
const searchTopIds = (text) => searchIds(text).slice(0, 3);

const FIRST_RESULT_CASES = [
  ['an exact title', 'let', 'glossary-let'],
  ['a title inside a question', 'What is a let in tennis?', 'glossary-let'],
  ['a plural', 'break points', 'glossary-break-point'],
  ['an extra letter', 'hinderance', 'hindrance'],
  ['transposed letters', 'duece', 'glossary-deuce'],
  ['two words typed as one', 'dropshot', 'glossary-drop-shot'],
  ['one word typed as two', 'walk over', 'glossary-walkover'],
  ['a half-typed word', 'wimb', 'wimbledon'],
  ['a half-typed compound', 'back han', 'backhand'],
  ['a US variant', 'alley', 'glossary-tramlines'],
  ['capitals and accents', 'SPHAIRISTIKÈ', 'origins'],
  ['a set score', '6–0', 'glossary-bagel'],
  ['a decimal rating', '4.0', 'glossary-rating'],
  ['a rule number', 'rule 18', 'foot-faults'],
  ['words that many articles share', 'serve hit my partner', 'service-faults'],
];

for (const [description, text, expectedId] of FIRST_RESULT_CASES) {
  test(`${description}: "${text}" puts ${expectedId} first`, () => {
    assert.equal(searchIds(text)[0], expectedId);
  });
}

test('every spelling of "tiebreak" returns the same articles first', () => {
  for (const text of ['tiebreak', 'tie break', 'tie-break', 'tiebreaker', 'tie breakers']) {
    assert.deepEqual(searchIds(text).slice(0, 2), ['the-tiebreak', 'glossary-tiebreak'], text);
  }
});

test('every article is in the top three for its own title', () => {
  for (const { id, title } of ARTICLES) {
    assert.ok(searchTopIds(title).includes(id), id);
  }
});

test('an ignored word alone returns the titles that contain it', () => {
  assert.ok(searchIds('tennis').includes('tennis-in-five-minutes'));
});

test('text without words returns nothing', () => {
  for (const text of ['', '   ', '?!', '🎾']) {
    assert.deepEqual(searchIds(text), [], text);
  }
});

test('question words do not match when the topic is unknown', () => {
  assert.deepEqual(searchIds('how many xylophones'), []);
});

test('any text returns distinct articles', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string({ maxLength: 500 }), fc.string({ unit: 'binary' })), (text) => {
      const ids = searchIds(text);
      assert.equal(new Set(ids).size, ids.length);
    }),
  );
});

// The expected ids are model-labelled. Terms were added for each set's misses, so these are regression tests.
for (const setName of new Set(searches.map(({ set }) => set))) {
  test(`nine in ten searches of set ${setName} have an expected article in the top three`, () => {
    const setSearches = searches.filter(({ set }) => set === setName);
    const missedTexts = setSearches
      .filter(({ text, expectedIds }) => !searchTopIds(text).some((id) => expectedIds.includes(id)))
      .map(({ text }) => text);
    const hitRate = 1 - missedTexts.length / setSearches.length;
    assert.ok(hitRate >= MIN_HIT_RATE, `missed: ${missedTexts.join('; ')}`);
  });
}
