import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { listLadder } from '../../../functions/domain/standings.js';
import { setLadderOrder } from '../../../functions/domain/standingsDraft/arrangement.js';
import {
  ALL_WEIGHTS,
  createSimulation,
  createStepsArbitrary,
  PLAY_WEIGHTS,
  revisePost,
  runStep,
  selectPost,
  simulateSeason,
} from './randomSeason.js';
import { recountStandings } from './recount.js';
import { CLASS_ID, createTestDraft, listLadderIds, OTHER_CLASS_ID } from './testDraft.js';

const RUN_OPTIONS = { seed: 20270301, numRuns: 200 };
const CLASS_IDS = [CLASS_ID, OTHER_CLASS_ID];
const RANKING_FIELDS = ['userId', 'classId', 'points', 'wins', 'losses', 'overallPos', 'classPos'];

const listRankings = ({ draft }) =>
  draft.standings.entries.map((entry) =>
    Object.fromEntries(RANKING_FIELDS.map((name) => [name, entry[name]])),
  );

function assertConsecutivePositions(positions) {
  const expectedPositions = positions.map((position, index) => index + 1);
  assert.deepEqual(positions, expectedPositions);
}

function assertAfterEveryStep(assertInvariant) {
  const property = fc.property(createStepsArbitrary(ALL_WEIGHTS), (steps) => {
    const simulation = createSimulation();
    for (const step of steps) {
      runStep(simulation, step);
      assertInvariant(simulation);
    }
  });
  fc.assert(property, RUN_OPTIONS);
}

test('standings kept step by step equal a recount from nothing', () => {
  assertAfterEveryStep((simulation) => {
    assert.deepEqual(listRankings(simulation), recountStandings(simulation.actions, CLASS_IDS));
  });
});

test('overall and class positions are 1..n with no gap', () => {
  assertAfterEveryStep(({ draft: { standings } }) => {
    assertConsecutivePositions(standings.entries.map(({ overallPos }) => overallPos));
    for (const classId of CLASS_IDS) {
      const presentEntries = listLadder(standings, classId).filter(({ away }) => !away);
      assertConsecutivePositions(presentEntries.map(({ classPos }) => classPos));
    }
  });
});

test('dispute then confirm ends as if there had been no dispute, whatever happens in between', () => {
  const playSteps = createStepsArbitrary(PLAY_WEIGHTS);
  const property = fc.property(playSteps, playSteps, fc.nat(), (earlierSteps, laterSteps, selector) => {
    const disputed = simulateSeason(earlierSteps);
    const post = selectPost(disputed, selector);
    fc.pre(post !== undefined);
    revisePost(disputed, post, { isCounted: false });
    for (const step of laterSteps) runStep(disputed, step);
    revisePost(disputed, post, { isCounted: true });

    const undisputed = simulateSeason([...earlierSteps, ...laterSteps]);
    assert.deepEqual(listRankings(disputed), listRankings(undisputed));
    assert.deepEqual(disputed.effectsByMatchId, undisputed.effectsByMatchId);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('an arrangement produces exactly the requested order', () => {
  const expectedUserIds = [...'ABCDEFGHIJ'];
  const permutations = fc.shuffledSubarray(expectedUserIds, { minLength: expectedUserIds.length });
  const property = fc.property(permutations, fc.subarray(expectedUserIds), (userIds, movedUserIds) => {
    const draft = createTestDraft(expectedUserIds);
    setLadderOrder(draft, { classId: CLASS_ID, userIds, movedUserIds, expectedUserIds });
    assert.deepEqual(listLadderIds(draft), userIds);
  });
  fc.assert(property, RUN_OPTIONS);
});
