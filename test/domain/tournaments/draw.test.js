import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DRAW_SIZES, findDrawSize, firstRound } from '../../../functions/domain/draw.js';
import { seedEntries } from '../../../functions/domain/seeding.js';

const createSeeds = (entryCount) => Array.from({ length: entryCount }, (_, index) => index + 1);

test('six in a draw of 8 are paired 1–bye, 4–5, 2–bye, 3–6', () => {
  assert.deepEqual(firstRound(['a', 'b', 'c', 'd', 'e', 'f'], 8), [
    ['a', null],
    ['d', 'e'],
    ['b', null],
    ['c', 'f'],
  ]);
});

for (const drawSize of DRAW_SIZES) {
  test(`in a draw of ${drawSize}, seed s meets seed ${drawSize + 1} − s`, () => {
    const seedSums = firstRound(createSeeds(drawSize), drawSize).map(([first, second]) => first + second);
    assert.deepEqual(seedSums, Array(drawSize / 2).fill(drawSize + 1));
  });

  test(`in a draw of ${drawSize}, the top n seeds are in n different sections`, () => {
    const seeds = firstRound(createSeeds(drawSize), drawSize).flat();
    for (let sectionCount = 2; sectionCount < drawSize; sectionCount *= 2) {
      const getSectionIndex = (seed) => Math.floor(seeds.indexOf(seed) / (drawSize / sectionCount));
      assert.equal(new Set(createSeeds(sectionCount).map(getSectionIndex)).size, sectionCount);
    }
  });
}

for (const [entryCount, drawSize] of [
  [4, 8],
  [9, 8],
  [2, 2],
  [5, 6],
]) {
  test(`${entryCount} entries in a draw of ${drawSize} throw a RangeError`, () => {
    assert.throws(() => firstRound(createSeeds(entryCount), drawSize), RangeError);
  });
}

test('findDrawSize returns the size that fits, or null', () => {
  assert.deepEqual([2, 3, 4, 5, 8, 9, 33, 64, 65].map(findDrawSize), [null, 4, 4, 8, 8, 16, 64, 64, null]);
});

const STANDINGS = {
  entries: [
    { userId: 'promoted', classId: 'classA', ladderIndex: 0 },
    { userId: 'mostPoints', classId: 'classB', ladderIndex: 2 },
    { userId: 'ladderTop', classId: 'classB', ladderIndex: 0 },
    { userId: 'away', classId: 'classB', ladderIndex: 1, classPos: null },
  ],
};

const listSeededIds = (classId, userIds) =>
  seedEntries({ classId, entries: userIds.map((userId) => ({ userId })) }, STANDINGS).map(
    ({ userId }) => userId,
  );

test('an open event is seeded by overall position', () => {
  assert.deepEqual(listSeededIds(null, ['away', 'ladderTop', 'mostPoints']), [
    'mostPoints',
    'ladderTop',
    'away',
  ]);
});

test('a class event is seeded by the ladder, including an away player’s hidden position', () => {
  assert.deepEqual(listSeededIds('classB', ['mostPoints', 'away', 'ladderTop']), [
    'ladderTop',
    'away',
    'mostPoints',
  ]);
});

test('an entrant who changed class is seeded last', () => {
  assert.deepEqual(listSeededIds('classB', ['promoted', 'mostPoints']), ['mostPoints', 'promoted']);
});
