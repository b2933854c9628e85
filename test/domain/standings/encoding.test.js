import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_MEMBER_COUNT } from '../../../functions/domain/limits.js';
import { decodeStandings, encodeStandings } from '../../../functions/domain/standings.js';
import { startAbsence } from '../../../functions/domain/standingsDraft/away.js';
import { addPlayer, renamePlayer } from '../../../functions/domain/standingsDraft/players.js';
import { applyResult } from '../../../functions/domain/standingsDraft/results.js';
import { addTestPlayer, CLASS_ID, createResult, createTestDraft, getSeasonDate } from './testDraft.js';

const MAX_DOCUMENT_BYTES = 1024 * 1024;
const FIREBASE_UID_LENGTH = 28;

test('decoding restores what was encoded', () => {
  const draft = createTestDraft(['A', 'B', 'C']);
  addTestPlayer(draft, 'D', null);
  renamePlayer(draft, 'A', 'Zoë "Ace" O’Neil \\ 🎾');
  applyResult(draft, createResult('C', 'B'));
  startAbsence(draft, 'B', { today: getSeasonDate(0), until: getSeasonDate(3) });
  assert.deepEqual(decodeStandings(encodeStandings(draft.standings)), draft.standings);
});

test('nextReturnDate is the earliest return date', () => {
  const draft = createTestDraft(['A', 'B', 'C']);
  startAbsence(draft, 'A', { today: getSeasonDate(0), until: null });
  startAbsence(draft, 'B', { today: getSeasonDate(0), until: getSeasonDate(9) });
  startAbsence(draft, 'C', { today: getSeasonDate(0), until: getSeasonDate(3) });
  assert.equal(encodeStandings(draft.standings).nextReturnDate, getSeasonDate(3));
});

test('a full arena with the longest names uses under half of a Firestore document', () => {
  const draft = createTestDraft([]);
  for (let index = 0; index < MAX_MEMBER_COUNT; index++) {
    const userId = String(index).padStart(FIREBASE_UID_LENGTH, 'u');
    addPlayer(draft, { userId, displayName: '王'.repeat(40), classId: index % 10 === 0 ? CLASS_ID : null });
  }
  const byteCount = Buffer.byteLength(encodeStandings(draft.standings).entriesJson);
  assert.ok(byteCount < MAX_DOCUMENT_BYTES / 2, `byteCount=${byteCount}`);
});
