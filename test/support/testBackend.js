import assert from 'node:assert/strict';
import { after } from 'node:test';
import { REFUSAL_MESSAGES } from '../../functions/domain/refusals/index.js';
import { connectBackend } from '../emulator/backend.js';
import { createTestProjectId } from '../emulator/testProjects.js';
import { assertCopiesConsistent } from './copyConsistency.js';

/**
 * Returns a backend on a new, empty project, where no trigger fires. `sentMail` collects its mail.
 * After its tests, every copied document is compared with its original.
 */
export function createTestBackend() {
  const sentMail = [];
  const mailer = {
    async send(to, subject, body) {
      sentMail.push({ to, subject, body });
    },
  };
  const backend = { ...connectBackend(createTestProjectId(), mailer), sentMail };
  after(() => assertCopiesConsistent(backend));
  return backend;
}

/** Asserts that `promise` rejects with a Refusal of `expectedReason`, and returns its `details`. */
export async function assertRefused(promise, expectedReason) {
  assert.ok(expectedReason in REFUSAL_MESSAGES, `REFUSAL_MESSAGES has no entry for reason=${expectedReason}`);
  await assert.rejects(promise, { name: 'Refusal', reason: expectedReason });
  return promise.catch((refusal) => refusal.details);
}
