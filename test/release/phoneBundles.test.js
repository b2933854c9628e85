import assert from 'node:assert/strict';
import { readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { EXPO_ENVIRONMENT, ROOT_DIRECTORY, startProcess } from '../emulator/processes.js';

const OUTPUT_DIRECTORY = join(ROOT_DIRECTORY, '.build', 'phone');
const EXPECTED_FONT_COUNT = 5;

// The Hermes compiler has no Linux build for Arm.
const bytecodeFlags = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
await startProcess(
  'expo',
  [
    'export',
    '-p',
    'android',
    '-p',
    'ios',
    '--source-maps',
    '--output-dir',
    OUTPUT_DIRECTORY,
    ...bytecodeFlags,
  ],
  { env: EXPO_ENVIRONMENT },
);

const readJson = async (path) => JSON.parse(await readFile(join(OUTPUT_DIRECTORY, path), 'utf8'));

async function measureMegabytes(paths) {
  const fileStats = await Promise.all(paths.map((path) => stat(join(OUTPUT_DIRECTORY, path))));
  return (fileStats.reduce((total, { size }) => total + size, 0) / 1e6).toFixed(1);
}

const { fileMetadata } = await readJson('metadata.json');

for (const platform of ['android', 'ios']) {
  const { bundle, assets } = fileMetadata[platform];
  const { sources } = await readJson(`${bundle}.map`);
  const ownSources = sources.filter((source) => !source.includes('node_modules'));
  const sizes = `${await measureMegabytes([bundle])} MB of code, ${await measureMegabytes(assets.map(({ path }) => path))} MB of assets`;

  describe(`the ${platform} bundle (${sizes})`, () => {
    test('is built from the production entry', () => {
      assert.ok(ownSources.includes('/index.js'));
    });

    test('contains no module of dev/ or test/', () => {
      assert.deepEqual(
        ownSources.filter((source) => /^\/(dev|test)\//.test(source)),
        [],
      );
    });

    test('contains no server module but the domain', () => {
      assert.deepEqual(
        ownSources.filter((source) => /^\/functions\/(?!domain\/)/.test(source)),
        [],
      );
    });

    test('contains no font but the four Inter weights and Ionicons', () => {
      assert.equal(assets.filter(({ ext }) => ext === 'ttf').length, EXPECTED_FONT_COUNT);
    });
  });
}
