import {
  formatScore,
  GAMES_TO_WIN,
  getOppositeSide,
  MATCH_TIEBREAK_POINTS,
} from '../../functions/domain/score.js';
import { SET_BREAK_SECONDS } from './orderOfPlay.js';
import {
  getNextServe,
  getTiebreakTarget,
  hasReachedDeuce,
  isMatchOver,
  PLAYERS,
  playPoint,
} from './scoreboard.js';

export const PLAYER_NAMES = { a: 'Alex', b: 'Billie' };
export const POINT_NAMES = ['Love', '15', '30', '40'];

const DECISION_CALLS = { game: 'Game', set: 'Game and set', match: 'Game, set and match' };
const OPPORTUNITY_NAMES = { game: 'Game point', set: 'Set point', match: 'Match point' };

const isLevel = ({ a, b }) => a === b;
const getLeader = ({ a, b }) => (a > b ? 'a' : 'b');
const isBetweenGames = ({ points }) => points.a + points.b === 0;
const formatLead = ({ a, b }) => `${Math.max(a, b)}–${Math.min(a, b)}`;

/** Returns what a scoreboard shows as the points of `player`: '0', '15', 'AD', or a tiebreak count. */
export function formatPoints(scoreboard, player, format) {
  const { points } = scoreboard;
  if (points[player] === 0 || getTiebreakTarget(scoreboard, format)) return String(points[player]);
  if (!hasReachedDeuce(scoreboard, format)) return POINT_NAMES[points[player]];
  return points[player] > points[getOppositeSide(player)] ? 'AD' : '40';
}

/** Returns the score as it is called on court. */
export function getCall(scoreboard, format) {
  const { points, lastPoint, firstServer } = scoreboard;
  const leaderName = PLAYER_NAMES[getLeader(points)];

  if (lastPoint && isBetweenGames(scoreboard))
    return `${DECISION_CALLS[lastPoint.decided]}, ${PLAYER_NAMES[lastPoint.winner]}`;
  if (getTiebreakTarget(scoreboard, format))
    return isLevel(points) ? `${points.a}–all` : `${formatLead(points)}, ${leaderName}`;
  if (hasReachedDeuce(scoreboard, format)) return isLevel(points) ? 'Deuce' : `Advantage ${leaderName}`;

  const receiverCall = isLevel(points) ? 'all' : POINT_NAMES[points[getOppositeSide(firstServer)]];
  return `${POINT_NAMES[points[firstServer]]}–${receiverCall.toLowerCase()}`;
}

function describeOpportunity(scoreboard, format) {
  for (const player of PLAYERS) {
    const { decided } = playPoint(scoreboard, player, format).lastPoint;
    if (decided === 'game' && player !== scoreboard.firstServer)
      return `Break point: ${PLAYER_NAMES[player]} can win the game against the serve.`;
    if (decided !== 'point')
      return `${OPPORTUNITY_NAMES[decided]}: one more wins ${PLAYER_NAMES[player]} the ${decided}.`;
  }
  return null;
}

function explainNextGame(scoreboard, format) {
  const { sets, games, lastPoint } = scoreboard;
  const tiebreakTarget = getTiebreakTarget(scoreboard, format);

  if (!lastPoint) return 'Love means zero. Tap who wins each point.';
  if (tiebreakTarget === MATCH_TIEBREAK_POINTS)
    return `One set all, so a match tiebreak to ${tiebreakTarget} points decides it.`;
  if (tiebreakTarget) return `Six games all, so a tiebreak to ${tiebreakTarget} points decides the set.`;
  if (lastPoint.decided === 'set') return `Set ${sets.length + 1} starts at 0–0. Two sets win the match.`;

  const standing = isLevel(games) ? 'Level at' : `${PLAYER_NAMES[getLeader(games)]} leads`;
  const setRule =
    Math.min(games.a, games.b) === GAMES_TO_WIN - 1
      ? 'The set ends at 7–5, or goes to a tiebreak at 6–6.'
      : 'A set takes six games and a lead of two.';
  return `${standing} ${formatLead(games)}. ${setRule}`;
}

/** Returns one or two sentences on what the call means. */
export function explainCall(scoreboard, format) {
  if (isMatchOver(scoreboard)) {
    const { winner } = scoreboard.lastPoint;
    return `${PLAYER_NAMES[winner]} wins ${formatScore(scoreboard, winner)}.`;
  }
  if (isBetweenGames(scoreboard)) return explainNextGame(scoreboard, format);
  if (hasReachedDeuce(scoreboard, format) && isLevel(scoreboard.points)) {
    return format.isNoAd
      ? '40–40 with no-ad scoring: the next point wins the game.'
      : '40–40. It now takes two points in a row to win the game.';
  }

  const opportunity = describeOpportunity(scoreboard, format);
  if (opportunity) return opportunity;
  const tiebreakTarget = getTiebreakTarget(scoreboard, format);
  return tiebreakTarget
    ? `First to ${tiebreakTarget} points, with a lead of two.`
    : `The server’s score comes first, and ${PLAYER_NAMES[scoreboard.firstServer]} is serving.`;
}

export function describeNextServe(scoreboard, format) {
  const { server, side } = getNextServe(scoreboard, format);
  return side
    ? `${PLAYER_NAMES[server]} serves from the ${side}`
    : `${PLAYER_NAMES[server]} serves; ${PLAYER_NAMES[getOppositeSide(server)]} picks the side`;
}

export function describeEnds({ lastPoint }) {
  if (lastPoint?.restSeconds === SET_BREAK_SECONDS)
    return `${lastPoint.changesEnds ? 'Change ends' : 'Same ends'}, ${SET_BREAK_SECONDS / 60}-minute break`;
  if (!lastPoint?.changesEnds) return 'Stay at these ends';
  return lastPoint.restSeconds ? `Change ends, ${lastPoint.restSeconds}-second rest` : 'Change ends, no rest';
}
