import * as fc from 'fast-check';
import { moveItem } from '../../../functions/domain/lists.js';
import { decodeStandings, encodeStandings, findEntry } from '../../../functions/domain/standings.js';
import { setLadderOrder } from '../../../functions/domain/standingsDraft/arrangement.js';
import { endAbsence, startAbsence } from '../../../functions/domain/standingsDraft/away.js';
import { removePlayer, setPlayerClass } from '../../../functions/domain/standingsDraft/players.js';
import { applyResult } from '../../../functions/domain/standingsDraft/results.js';
import {
  addTestPlayer,
  CLASS_ID,
  createTestDraft,
  getSeasonDate,
  listLadderIds,
  OTHER_CLASS_ID,
  reviseTestResult,
} from './testDraft.js';

const USER_IDS = ['A', 'B', 'C', 'D', 'E', 'F', 'G', 'H'];
const FOUNDER_IDS = USER_IDS.slice(0, 6);

function joinArena({ draft, actions }, { userId, classId }) {
  addTestPlayer(draft, userId, classId);
  actions.push({ type: 'join', userId, classId });
}

function leaveArena({ draft, actions }, { userId }) {
  removePlayer(draft, userId);
  actions.push({ type: 'leave', userId });
}

function changeClass({ draft, actions }, { userId, classId }) {
  setPlayerClass(draft, userId, classId);
  actions.push({ type: 'changeClass', userId, classId });
}

function arrangePlayer({ draft, actions }, { userId, selector }) {
  const { classId, ladderIndex } = findEntry(draft.standings, userId);
  const expectedUserIds = listLadderIds(draft, classId);
  const index = selector % expectedUserIds.length;
  if (!classId) return;
  setLadderOrder(draft, {
    classId,
    userIds: moveItem(expectedUserIds, ladderIndex, index),
    movedUserIds: [userId],
    expectedUserIds,
  });
  actions.push({ type: 'arrange', userId, index });
}

function toggleAbsence({ draft, actions, dayIndex }, { userId }) {
  const { away } = findEntry(draft.standings, userId);
  if (away) endAbsence(draft, userId, getSeasonDate(dayIndex));
  else startAbsence(draft, userId, { today: getSeasonDate(dayIndex), until: null });
  actions.push({ type: away ? 'comeBack' : 'goAway', userId, dayIndex });
}

function postResult(
  { draft, actions, effectsByMatchId },
  { userId, opponentId, matchType, isWin, walkover },
) {
  if (opponentId === userId || !findEntry(draft.standings, opponentId)) return;
  const result = {
    matchId: `match-${actions.length}`,
    type: matchType,
    winnerId: isWin ? userId : opponentId,
    loserId: isWin ? opponentId : userId,
    walkover: walkover && matchType !== 'friendly',
    challengerId: matchType === 'challenge' ? userId : null,
  };
  effectsByMatchId.set(result.matchId, applyResult(draft, result));
  actions.push({ type: 'post', result, isCounted: true });
}

/** Returns the 'post' action at index `selector` (modulo their count), or undefined if there is none. */
export function selectPost({ actions }, selector) {
  const posts = actions.filter(({ type }) => type === 'post');
  return posts[selector % posts.length];
}

/** Assigns `fields` to the 'post' action `post`, and revises the standings to match. */
export function revisePost({ draft, effectsByMatchId }, post, fields) {
  const { result, isCounted } = Object.assign(post, fields);
  const { effects, changedMatches } = reviseTestResult(draft, result.matchId, isCounted ? result : null);
  effectsByMatchId.set(result.matchId, effects);
  for (const match of changedMatches) effectsByMatchId.set(match.matchId, match.effects);
}

/** Disputes or voids a counted result, or confirms one that is left out. */
function toggleResult(simulation, { selector }) {
  const post = selectPost(simulation, selector);
  if (post) revisePost(simulation, post, { isCounted: !post.isCounted });
}

function correctWinner(simulation, { selector }) {
  const post = selectPost(simulation, selector);
  if (!post) return;
  const result = { ...post.result, winnerId: post.result.loserId, loserId: post.result.winnerId };
  revisePost(simulation, post, { result, isCounted: true });
}

const STEPS = {
  leaveArena,
  changeClass,
  arrangePlayer,
  toggleAbsence,
  postResult,
  toggleResult,
  correctWinner,
};
export const PLAY_WEIGHTS = {
  postResult: 10,
  toggleAbsence: 3,
  leaveArena: 1,
  changeClass: 1,
  arrangePlayer: 1,
};
export const ALL_WEIGHTS = { ...PLAY_WEIGHTS, toggleResult: 3, correctWinner: 1 };

/** Returns an arbitrary list of steps. `weights` maps each step's name to its relative frequency. */
export function createStepsArbitrary(weights) {
  const names = Object.entries(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight }));
  const step = fc.record({
    name: fc.oneof(...names),
    userId: fc.constantFrom(...USER_IDS),
    opponentId: fc.constantFrom(...USER_IDS),
    classId: fc.constantFrom(CLASS_ID, CLASS_ID, OTHER_CLASS_ID, null),
    matchType: fc.constantFrom('challenge', 'challenge', 'challenge', 'tournament', 'friendly'),
    isWin: fc.boolean(),
    walkover: fc.boolean(),
    selector: fc.nat(100),
    elapsedDayCount: fc.nat(4),
  });
  return fc.array(step, { maxLength: 80, size: 'max' });
}

export function createSimulation() {
  const simulation = { draft: createTestDraft([]), actions: [], effectsByMatchId: new Map(), dayIndex: 0 };
  for (const userId of FOUNDER_IDS) joinArena(simulation, { userId, classId: CLASS_ID });
  return simulation;
}

/** Runs `step`, or joins `step.userId` if they are not a member, and round-trips the stored document. */
export function runStep(simulation, step) {
  const { draft } = simulation;
  simulation.dayIndex += step.elapsedDayCount;
  const applyStep = findEntry(draft.standings, step.userId) ? STEPS[step.name] : joinArena;
  applyStep(simulation, step);
  draft.standings = decodeStandings(encodeStandings(draft.standings));
}

export function simulateSeason(steps) {
  const simulation = createSimulation();
  for (const step of steps) runStep(simulation, step);
  return simulation;
}
