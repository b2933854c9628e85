import { randomUUID } from 'node:crypto';
import { appendFileSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { getEmulatorDirectory } from './environment.js';

// The emulator cannot list its projects, and the index test needs all of them.
const getProjectListPath = () => join(getEmulatorDirectory(), 'projects.txt');

export function createTestProjectId() {
  const projectId = `demo-test-${randomUUID().slice(0, 8)}`;
  appendFileSync(getProjectListPath(), `${projectId}\n`);
  return projectId;
}

export const listTestProjectIds = () => readFileSync(getProjectListPath(), 'utf8').trim().split('\n');
