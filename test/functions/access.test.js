import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { createUser } from '../../dev/demo/members.js';
import { createFunctions } from '../../functions/createFunctions.js';
import { getCallableName } from '../../functions/domain/commandNames.js';
import { REFUSAL_MESSAGES } from '../../functions/domain/refusals/index.js';
import { COMMANDS } from '../../functions/handlers/registry.js';
import { COLLECTION_ROWS } from '../rules/collectionTable.js';
import { dumpDatabase, restoreDatabase } from '../support/databaseDump.js';
import { importTable } from '../support/importTable.js';
import { listMalformedInputs } from '../support/malformedInputs.js';
import { createTestBackend } from '../support/testBackend.js';
import { createTestClub } from '../support/testClub.js';

const ACCESS_ROWS = await importTable(new URL('access/', import.meta.url), 'accessRows');

const getCollectionName = (documentPath) => documentPath.split('/').at(-2);

const TESTED_COLLECTION_NAMES = COLLECTION_ROWS.map(({ path }) => getCollectionName(path));

const NON_MEMBER_REASONS = {
  signedOut: 'signed-out',
  pendingMember: 'not-member',
  removedMember: 'not-member',
  deletedMember: 'not-member',
  otherOrganizer: 'not-member',
};

/** For each access level, the callers that it refuses and the expected reason. */
const EXPECTED_REASONS = {
  public: {},
  token: { signedOut: 'signed-out' },
  profile: { signedOut: 'signed-out', deletedMember: 'profile-missing' },
  member: NON_MEMBER_REASONS,
  organizer: { ...NON_MEMBER_REASONS, player: 'not-organizer' },
};

const backend = createTestBackend();
const callables = createFunctions(() => backend);
const club = await createTestClub(backend, { playerCount: 4 });
const callerIds = await createCallers();
const initialDocuments = await dumpDatabase(backend);

async function createCallers() {
  const applicantIds = { pendingMember: 'pending', removedMember: 'removed', deletedMember: 'deleted' };
  for (const userId of Object.values(applicantIds)) {
    await createUser(backend, { userId, displayName: 'Test Applicant' });
    await club.runCommand(userId, 'arenas.requestToJoin');
  }
  for (const userId of ['removed', 'deleted']) {
    await club.runCommand(club.organizerId, 'arenas.approveMember', { userId, classId: null });
  }
  await club.runCommand(club.organizerId, 'arenas.removeMember', { userId: 'removed' });
  await backend.runCommand('deleted', 'deleteAccount');
  const otherClub = await createTestClub(backend, { playerCount: 0 });
  return {
    ...applicantIds,
    signedOut: null,
    player: club.playerIds[0],
    otherOrganizer: otherClub.organizerId,
  };
}

function sendCommand(userId, command, data) {
  const request = {
    data: { ...data, command },
    auth: userId ? { uid: userId } : undefined,
    rawRequest: { headers: {} },
  };
  return callables[getCallableName(command)].run(request);
}

const getRefusalReason = (promise) =>
  promise.then(
    () => 'accepted',
    (error) => error.details.reason,
  );

async function prepareCall(row) {
  const { userId, data } = await row.prepare(club, backend);
  const isArenaScoped = ['member', 'organizer'].includes(row.access);
  return {
    userId,
    data: isArenaScoped ? { arenaId: club.arenaId, ...data } : data,
    documents: await dumpDatabase(backend),
  };
}

test('the table has a row for every command', () => {
  const listedCommands = new Set(ACCESS_ROWS.map((row) => row.command));
  assert.deepEqual([...listedCommands].sort(), Object.keys(COMMANDS).sort());
});

test('a callable refuses a command of another callable', async () => {
  const request = {
    data: { command: 'challenges.issue' },
    auth: { uid: club.organizerId },
    rawRequest: { headers: {} },
  };
  assert.equal(await getRefusalReason(callables.arenas.run(request)), 'invalid-input');
});

for (const row of ACCESS_ROWS) {
  describe(row.command, () => {
    let call;
    before(async () => {
      call = await prepareCall(row);
    });
    after(() => restoreDatabase(backend, initialDocuments));

    test('refuses each caller without access, and changes nothing', async () => {
      for (const [caller, expectedReason] of Object.entries(EXPECTED_REASONS[row.access])) {
        const reason = await getRefusalReason(sendCommand(callerIds[caller], row.command, call.data));
        assert.equal(reason, expectedReason, `caller=${caller}, reason=${reason}`);
      }
      assert.deepEqual(await dumpDatabase(backend), call.documents);
    });

    test('refuses each malformed input, and changes nothing', async () => {
      for (const [description, data] of listMalformedInputs(call.data, row.optionalFields)) {
        const reason = await getRefusalReason(sendCommand(call.userId, row.command, data));
        assert.ok(
          reason in REFUSAL_MESSAGES && reason !== 'server-error',
          `input: ${description}, reason=${reason}`,
        );
      }
      assert.deepEqual(await dumpDatabase(backend), call.documents);
    });

    test('accepts the valid call, and a repeat of it is safe', async () => {
      await sendCommand(call.userId, row.command, call.data);
      const documents = await dumpDatabase(backend);
      const reason = await getRefusalReason(sendCommand(call.userId, row.command, call.data));
      assert.equal(reason, row.repeatRefusal ?? 'accepted');
      if (!row.isRepeatEffective) assert.deepEqual(await dumpDatabase(backend), documents);
    });

    test('has written only to collections of the rules table', async () => {
      const collectionNames = (await dumpDatabase(backend)).map(({ name }) => getCollectionName(name));
      assert.deepEqual(
        collectionNames.filter((name) => !TESTED_COLLECTION_NAMES.includes(name)),
        [],
      );
    });
  });
}
