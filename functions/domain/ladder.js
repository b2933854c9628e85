// A ladder is one class's `[{ userId, isAway }]`, top first. It changes only through applyLadderEvent.

const findPlayerIndex = (ladder, userId) => ladder.findIndex((player) => player.userId === userId);

const omitPlayer = (ladder, userId) => ladder.filter((player) => player.userId !== userId);

const appendPlayer = (ladder, userId, isAway) => [...ladder, { userId, isAway }];

const setAwayFlag = (ladder, userId, isAway) =>
  ladder.map((player) => (player.userId === userId ? { userId, isAway } : player));

/** `placements` is `[{ userId, index }]`, by ascending index. All other players keep their relative order. */
function applyPlacements(ladder, placements) {
  const placedIds = new Set(placements.map(({ userId }) => userId));
  const nextLadder = ladder.filter(({ userId }) => !placedIds.has(userId));
  for (const { userId, index } of placements) {
    nextLadder.splice(index, 0, ladder[findPlayerIndex(ladder, userId)]);
  }
  return nextLadder;
}

function locateResult(ladder, { winnerId, loserId, challengerId }) {
  const winnerIndex = findPlayerIndex(ladder, winnerId);
  const loserIndex = findPlayerIndex(ladder, loserId);
  return { winnerIndex, loserIndex, isSwap: winnerId === challengerId && winnerIndex > loserIndex };
}

function swapWinningChallenger(ladder, result) {
  const { winnerIndex, loserIndex, isSwap } = locateResult(ladder, result);
  if (!isSwap) return ladder;
  const nextLadder = [...ladder];
  nextLadder[loserIndex] = ladder[winnerIndex];
  nextLadder[winnerIndex] = ladder[loserIndex];
  return nextLadder;
}

const REDUCERS = {
  start: (ladder, { players }) => players,
  join: (ladder, { userId, isAway }) => appendPlayer(ladder, userId, isAway),
  leave: (ladder, { userId }) => omitPlayer(ladder, userId),
  away: (ladder, { userId }) => setAwayFlag(ladder, userId, true),
  back: (ladder, { userId, isDemoted }) =>
    isDemoted ? appendPlayer(omitPlayer(ladder, userId), userId, false) : setAwayFlag(ladder, userId, false),
  arrange: (ladder, { placements }) => applyPlacements(ladder, placements),
  result: (ladder, { result }) => (result ? swapWinningChallenger(ladder, result) : ladder),
};

export const applyLadderEvent = (ladder, event) => REDUCERS[event.type](ladder, event);

/** Returns the class position at each index of `ladder`: null for an away player, otherwise 1..n. */
export function listClassPositions(ladder) {
  let classPos = 0;
  return ladder.map(({ isAway }) => (isAway ? null : ++classPos));
}

/** Returns `{ [userId]: { fromClassPos, toClassPos } }` for both players of `result`. */
export function getLadderMoves(ladder, result) {
  const { winnerIndex, loserIndex, isSwap } = locateResult(ladder, result);
  const classPositions = listClassPositions(ladder);
  const winnerPos = classPositions[winnerIndex];
  const loserPos = classPositions[loserIndex];
  return {
    [result.winnerId]: { fromClassPos: winnerPos, toClassPos: isSwap ? loserPos : winnerPos },
    [result.loserId]: { fromClassPos: loserPos, toClassPos: isSwap ? winnerPos : loserPos },
  };
}

/** Replays one class's `events` of one season. Returns its ladder, and the moves of each counted result. */
export function replayLadder(events) {
  let ladder = [];
  const movesByMatchId = new Map();
  for (const event of [...events].sort((a, b) => a.sequence - b.sequence)) {
    if (event.result) movesByMatchId.set(event.result.matchId, getLadderMoves(ladder, event.result));
    ladder = applyLadderEvent(ladder, event);
  }
  return { ladder, movesByMatchId };
}
