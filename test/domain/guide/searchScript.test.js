import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { searchGuide } from '../../../utils/guide/search.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../../dev/scripts/searchGuide.js', import.meta.url));

function runScript(input) {
  const output = execFileSync(process.execPath, [SCRIPT_PATH], { input, encoding: 'utf8' });
  return output
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
}

test("guide:search prints the title and body of the app's top three results", () => {
  const expectedResults = searchGuide('serve')
    .slice(0, 3)
    .map(({ title, body }) => ({ title, body }));
  assert.deepEqual(runScript('serve\n'), [expectedResults]);
});

test('guide:search prints one line for every input line, including blank and unmatched ones', () => {
  const resultCounts = runScript('serve\r\n\nxylophone\nnet').map((results) => results.length);
  assert.deepEqual(resultCounts, [3, 0, 0, 3]);
});
