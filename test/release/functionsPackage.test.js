import assert from 'node:assert/strict';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { test } from 'node:test';
import { execa } from 'execa';
import { ROOT_DIRECTORY } from '../emulator/processes.js';

const LIST_EXPORTS = "console.log(JSON.stringify(Object.keys(await import('./index.js'))))";

const listExports = async (directory) => {
  const { stdout } = await execa('node', ['--input-type=module', '--eval', LIST_EXPORTS], {
    cwd: directory,
    env: { METADATA_SERVER_DETECTION: 'none' },
  });
  return JSON.parse(stdout);
};

test('functions/ installs and loads outside the repository, as a deploy does', async (testContext) => {
  const sourceDirectory = join(ROOT_DIRECTORY, 'functions');
  const deployDirectory = await mkdtemp(join(tmpdir(), 'upcourt-functions-'));
  testContext.after(() => rm(deployDirectory, { recursive: true }));

  await cp(sourceDirectory, deployDirectory, {
    recursive: true,
    filter: (path) => basename(path) !== 'node_modules',
  });
  await execa('npm', ['install', '--omit=dev', '--no-audit'], { cwd: deployDirectory });

  const exportNames = await listExports(deployDirectory);
  assert.ok(exportNames.includes('postResult'));
  assert.deepEqual(exportNames, await listExports(sourceDirectory));
});
