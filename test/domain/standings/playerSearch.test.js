import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPlayerSearch } from '../../../utils/playerSearch.js';

const NAMES = ['Inês Rocha', 'Seán O’Brien', 'Anne-Marie Strauß'];
const searchPlayers = createPlayerSearch(NAMES.map((displayName) => ({ displayName })));

const SEARCH_CASES = [
  [' INES ', ['Inês Rocha']],
  ['rocha, ines', ['Inês Rocha']],
  ["o'brien", ['Seán O’Brien']],
  ['anne marie strauss', ['Anne-Marie Strauß']],
  ['(', []],
  ['  ', NAMES],
];

for (const [text, expectedNames] of SEARCH_CASES) {
  test(`"${text}" finds ${expectedNames.join(', ') || 'no one'}`, () => {
    assert.deepEqual(
      searchPlayers(text).map(({ displayName }) => displayName),
      expectedNames,
    );
  });
}
