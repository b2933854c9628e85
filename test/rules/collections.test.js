import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { COLLECTION_ROWS, MEMBERSHIPS, SIGNED_IN_CALLERS } from './collectionTable.js';
import { createRulesEnvironment } from './rulesEnvironment.js';

const environment = await createRulesEnvironment('demo-rules-collections');
after(environment.cleanUp);

await environment.seedDocuments(
  Object.fromEntries([
    ...Object.entries(MEMBERSHIPS).map(([userId, membership]) => [`memberships/${userId}`, membership]),
    ...COLLECTION_ROWS.map(({ path, data = {} }) => [path, data]),
  ]),
);

const CONNECTIONS = [
  ...SIGNED_IN_CALLERS.map((caller) => [caller, environment.connectAs(caller)]),
  ['signedOut', environment.connectAs(null)],
];

/** Returns the callers for whom the rules allow `sendRequest(db)`. */
async function listAllowedCallers(sendRequest) {
  const results = await Promise.allSettled(CONNECTIONS.map(([, db]) => sendRequest(db)));
  for (const { reason } of results.filter(({ status }) => status === 'rejected'))
    assert.equal(reason.code, 'permission-denied');
  return CONNECTIONS.filter((_, index) => results[index].status === 'fulfilled').map(([caller]) => caller);
}

for (const { path, data = {}, readers, listers = readers } of COLLECTION_ROWS) {
  describe(path, () => {
    test(`is read by: ${readers.join(', ') || 'no client'}`, async () => {
      assert.deepEqual(await listAllowedCallers((db) => db.doc(path).get()), readers);
    });

    test(`has its whole collection listed by: ${listers.join(', ') || 'no client'}`, async () => {
      assert.deepEqual(await listAllowedCallers((db) => db.doc(path).parent.get()), listers);
    });

    test('takes no arbitrary create, update or delete', async () => {
      assert.deepEqual(await listAllowedCallers((db) => db.doc(path).parent.add(data)), []);
      assert.deepEqual(await listAllowedCallers((db) => db.doc(path).update({ role: 'organizer' })), []);
      assert.deepEqual(await listAllowedCallers((db) => db.doc(path).delete()), []);
    });
  });
}

test('every signed-in user lists the arenas that are not hidden', async () => {
  assert.deepEqual(
    await listAllowedCallers((db) => db.collection('arenas').where('hidden', '==', false).get()),
    SIGNED_IN_CALLERS,
  );
});

test('no client lists bookings across arenas', async () => {
  assert.deepEqual(
    await listAllowedCallers((db) => db.collectionGroup('bookings').where('userId', '==', 'owner').get()),
    [],
  );
});

test('a newcomer cannot create their own membership', async () => {
  assert.deepEqual(
    await listAllowedCallers((db) => db.doc('memberships/newcomer').set(MEMBERSHIPS.organizer)),
    [],
  );
});
