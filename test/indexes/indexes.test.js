import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PROJECT_ID } from '../../dev/ports.js';
import indexConfig from '../../firestore.indexes.json' with { type: 'json' };
import { getLocalPorts } from '../emulator/environment.js';
import { listTestProjectIds } from '../emulator/testProjects.js';

// The emulator reports these too, but Firestore serves equality filters by merging single-field indexes.
const EQUALITY_ONLY_QUERIES = [
  'COLLECTION matches: seasonId, status',
  'COLLECTION matches: status, type',
  'COLLECTION tournaments: classId, status',
];

function formatIndex({ collectionGroup, queryScope, fields }) {
  const fieldLabels = fields
    .filter(({ fieldPath }) => fieldPath !== '__name__')
    .map(({ fieldPath, order, arrayConfig }) =>
      order === 'ASCENDING' ? fieldPath : `${fieldPath} ${order ?? arrayConfig}`,
    );
  return `${queryScope} ${collectionGroup}: ${fieldLabels.join(', ')}`;
}

/** The emulator does not enforce indexes, but it reports those that a project's queries would have needed. */
async function fetchUsedIndexes(projectId) {
  const response = await fetch(
    `http://127.0.0.1:${getLocalPorts().firestore}/emulator/v1/projects/${projectId}:indexUsage?database=projects/${projectId}/databases/(default)`,
  );
  const { reports = [] } = await response.json();
  return reports.map(({ index }) => formatIndex({ ...index, collectionGroup: index.name.split('/').at(-3) }));
}

const usedIndexes = [
  ...new Set((await Promise.all([PROJECT_ID, ...listTestProjectIds()].map(fetchUsedIndexes))).flat()),
];

const singleFieldGroupIndexes = indexConfig.fieldOverrides.flatMap(
  ({ collectionGroup, fieldPath, indexes }) =>
    indexes
      .filter(({ queryScope }) => queryScope === 'COLLECTION_GROUP')
      .map(({ queryScope, order }) => ({ collectionGroup, queryScope, fields: [{ fieldPath, order }] })),
);

const expectedIndexes = [
  ...[...indexConfig.indexes, ...singleFieldGroupIndexes].map(formatIndex),
  ...EQUALITY_ONLY_QUERIES,
];

test('every index that a query used is declared', () => {
  assert.deepEqual(
    usedIndexes.filter((index) => !expectedIndexes.includes(index)),
    [],
  );
});

test('every declared index was used by a query', () => {
  assert.deepEqual(
    expectedIndexes.filter((index) => !usedIndexes.includes(index)),
    [],
  );
});
