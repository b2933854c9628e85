import {
  DECIDING_SET_INDEX,
  getOppositeSide,
  getSetWinner,
  isTiebreakDue,
  isTiebreakWon,
  judgeScore,
  MATCH_TIEBREAK_POINTS,
  TIEBREAK_POINTS,
} from '../../functions/domain/score.js';
import { getBreakAfterGame, getServingSide, getTiebreakServer, isTiebreakEndChange } from './orderOfPlay.js';

export const PLAYERS = ['a', 'b'];
export const STANDARD_FORMAT = { isNoAd: false, hasMatchTiebreak: false };

const POINTS_TO_WIN_GAME = 4;
const ZERO_SCORE = { a: 0, b: 0 };

/**
 * `sets` holds the finished sets, in the shape that judgeScore takes. `firstServer` serves the first
 * point of the current game. `lastPoint` is `{ winner, decided, changesEnds, restSeconds }`, where
 * `decided` is 'point', 'game', 'set' or 'match'.
 */
export const INITIAL_SCOREBOARD = {
  sets: [],
  games: ZERO_SCORE,
  points: ZERO_SCORE,
  firstServer: 'a',
  areEndsSwapped: false,
  lastPoint: null,
};

const getTotal = ({ a, b }) => a + b;
const incrementScore = (score, player) => ({ ...score, [player]: score[player] + 1 });

export const isMatchOver = ({ lastPoint }) => lastPoint?.decided === 'match';

export function hasDecidingSetStarted({ sets, games, points }) {
  if (sets.length === DECIDING_SET_INDEX) return getTotal(games) + getTotal(points) > 0;
  return sets.length > DECIDING_SET_INDEX;
}

/** Returns the points needed to win the current tiebreak, or null in a standard game. */
export function getTiebreakTarget({ sets, games }, format) {
  if (format.hasMatchTiebreak && sets.length === DECIDING_SET_INDEX) return MATCH_TIEBREAK_POINTS;
  return isTiebreakDue(games.a, games.b) ? TIEBREAK_POINTS : null;
}

/** True from 40–40 onwards in a standard game. */
export function hasReachedDeuce(scoreboard, format) {
  const { a, b } = scoreboard.points;
  return !getTiebreakTarget(scoreboard, format) && Math.min(a, b) >= POINTS_TO_WIN_GAME - 1;
}

/** `side` is 'right', 'left', or null on a no-ad deciding point, where the receiver chooses. */
export function getNextServe(scoreboard, format) {
  const { firstServer, points } = scoreboard;
  const pointCount = getTotal(points);
  const isDecidingPoint = format.isNoAd && hasReachedDeuce(scoreboard, format) && points.a === points.b;
  return {
    server: getTiebreakTarget(scoreboard, format) ? getTiebreakServer(firstServer, pointCount) : firstServer,
    side: isDecidingPoint ? null : getServingSide(pointCount),
  };
}

function isGameWon(points, opponentPoints, format) {
  const requiredLead = format.isNoAd ? 1 : 2;
  return points >= POINTS_TO_WIN_GAME && points - opponentPoints >= requiredLead;
}

function recordLastPoint(scoreboard, lastPoint) {
  return { ...scoreboard, lastPoint, areEndsSwapped: scoreboard.areEndsSwapped !== lastPoint.changesEnds };
}

function finishGame(scoreboard, winner, tiebreakPoints) {
  const games = incrementScore(scoreboard.games, winner);
  const set = tiebreakPoints ? { ...games, tbA: tiebreakPoints.a, tbB: tiebreakPoints.b } : games;
  const isSetOver = getSetWinner(set) !== null;
  const gameBreak = getBreakAfterGame(getTotal(games), { isSetOver });
  const nextGame = {
    ...scoreboard,
    games,
    points: ZERO_SCORE,
    firstServer: getOppositeSide(scoreboard.firstServer),
  };
  if (!isSetOver) return recordLastPoint(nextGame, { winner, decided: 'game', ...gameBreak });

  const nextSet = { ...nextGame, sets: [...scoreboard.sets, set], games: ZERO_SCORE };
  return judgeScore(nextSet.sets, { allowMatchTiebreak: true }).winner
    ? recordLastPoint(nextSet, { winner, decided: 'match', changesEnds: false, restSeconds: 0 })
    : recordLastPoint(nextSet, { winner, decided: 'set', ...gameBreak });
}

/** Returns the scoreboard after `winner` ('a' or 'b') takes the next point. */
export function playPoint(scoreboard, winner, format) {
  if (isMatchOver(scoreboard)) return scoreboard;

  const points = incrementScore(scoreboard.points, winner);
  const loserPoints = points[getOppositeSide(winner)];
  const tiebreakTarget = getTiebreakTarget(scoreboard, format);
  const isTiebreak = tiebreakTarget !== null;
  const isGameOver = isTiebreak
    ? isTiebreakWon(points[winner], loserPoints, tiebreakTarget)
    : isGameWon(points[winner], loserPoints, format);
  if (isGameOver) return finishGame(scoreboard, winner, isTiebreak ? points : null);

  const changesEnds = isTiebreak && isTiebreakEndChange(getTotal(points));
  return recordLastPoint(
    { ...scoreboard, points },
    { winner, decided: 'point', changesEnds, restSeconds: 0 },
  );
}

export function playPoints(scoreboard, winners, format = STANDARD_FORMAT) {
  return winners.reduce((current, winner) => playPoint(current, winner, format), scoreboard);
}

/** Plays one standard game to love for each of `winners`. */
export function playGames(scoreboard, winners) {
  return playPoints(
    scoreboard,
    winners.flatMap((winner) => Array(POINTS_TO_WIN_GAME).fill(winner)),
  );
}
