import { getOppositeSide } from '../../functions/domain/score.js';

export const TIEBREAK_POINTS_PER_END = 6;
export const CHANGEOVER_SECONDS = 90;
export const SET_BREAK_SECONDS = 120;

const isOdd = (count) => count % 2 === 1;

/** Rule 17. `pointCount` is the number of points already played in the game or tiebreak. */
export function getServingSide(pointCount) {
  return isOdd(pointCount) ? 'left' : 'right';
}

/** Rule 5: `firstServer` serves one point, then the players alternate every two points. */
export function getTiebreakServer(firstServer, pointCount) {
  return isOdd(Math.ceil(pointCount / 2)) ? getOppositeSide(firstServer) : firstServer;
}

/** Rule 10, for a tiebreak that continues after `pointCount` points. */
export function isTiebreakEndChange(pointCount) {
  return pointCount > 0 && pointCount % TIEBREAK_POINTS_PER_END === 0;
}

/** Rules 10 and 29. `gameCount` includes the game just finished; a tiebreak counts as one game. */
export function getBreakAfterGame(gameCount, { isSetOver }) {
  const changesEnds = isOdd(gameCount);
  if (isSetOver) return { changesEnds, restSeconds: SET_BREAK_SECONDS };
  return { changesEnds, restSeconds: changesEnds && gameCount > 1 ? CHANGEOVER_SECONDS : 0 };
}
