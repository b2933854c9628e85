export const MAX_SET_COUNT = 3;
export const DECIDING_SET_INDEX = MAX_SET_COUNT - 1;
export const GAMES_TO_WIN = 6;
export const TIEBREAK_POINTS = 7;
export const MATCH_TIEBREAK_POINTS = 10;

const SETS_TO_WIN = 2;
const WINNING_LEAD = 2;

const isCount = (value) => Number.isSafeInteger(value) && value >= 0;
const isPresent = (value) => value !== undefined && value !== null;
const hasTiebreakScore = (set) => isPresent(set.tbA) || isPresent(set.tbB);
const sortDescending = (first, second) => [Math.max(first, second), Math.min(first, second)];
const formatPair = (first, second) => `${first}–${second}`;

export const getOppositeSide = (side) => (side === 'a' ? 'b' : 'a');

/** True for 6–0 to 6–4, 7–5 and 7–6. */
function isSetWon(games, opponentGames) {
  if (games === GAMES_TO_WIN) return games - opponentGames >= WINNING_LEAD;
  return games === GAMES_TO_WIN + 1 && [1, WINNING_LEAD].includes(games - opponentGames);
}

/** True at `targetPoints` with a lead of two or more, and past it with a lead of exactly two. */
export function isTiebreakWon(points, opponentPoints, targetPoints = TIEBREAK_POINTS) {
  if (points === targetPoints) return points - opponentPoints >= WINNING_LEAD;
  return points > targetPoints && points - opponentPoints === WINNING_LEAD;
}

export const isTiebreakDue = (gamesA, gamesB) => gamesA === GAMES_TO_WIN && gamesB === GAMES_TO_WIN;

export const isTiebreakSet = ({ a, b }) => isTiebreakDue(a - 1, b) || isTiebreakDue(a, b - 1);

/** A match tiebreak is stored as a 1–0 set with a tiebreak score. */
export const isMatchTiebreak = (set) => set.a + set.b === 1 && hasTiebreakScore(set);

/** Returns 'a' or 'b' from the games alone, or null if they do not finish a set. */
export function getSetWinner(set) {
  if (!isPresent(set.a) || !isPresent(set.b)) return null;
  if (!isMatchTiebreak(set) && !isSetWon(...sortDescending(set.a, set.b))) return null;
  return set.a > set.b ? 'a' : 'b';
}

const countSetsWon = (sets, side) => sets.filter((set) => getSetWinner(set) === side).length;

export const getMatchWinner = (sets) =>
  ['a', 'b'].find((side) => countSetsWon(sets, side) >= SETS_TO_WIN) ?? null;

function describeTiebreakError({ a, b, tbA, tbB }, tiebreakName, targetPoints) {
  if (!isPresent(tbA) || !isPresent(tbB)) return `enter both players’ points in the ${tiebreakName}.`;
  if (!isCount(tbA) || !isCount(tbB)) return `enter the ${tiebreakName} points as whole numbers.`;

  const [highPoints, lowPoints] = sortDescending(tbA, tbB);
  const label = formatPair(tbA, tbB);
  if (isTiebreakWon(highPoints, lowPoints, targetPoints)) {
    if (Math.sign(tbA - tbB) === Math.sign(a - b)) return null;
    return `the ${tiebreakName}’s winner wins the set, so ${formatPair(a, b)} can’t go with ${label}.`;
  }
  return highPoints > targetPoints && highPoints - lowPoints > WINNING_LEAD
    ? `a ${tiebreakName} can’t end ${label}. Past ${targetPoints} points, it ends at a lead of exactly two.`
    : `a ${tiebreakName} isn’t over at ${label}. It takes ${targetPoints} points and a lead of two.`;
}

function describeGamesError({ a, b }, mayBeUnfinished) {
  const [highGames, lowGames] = sortDescending(a, b);
  const label = formatPair(a, b);
  if (isSetWon(highGames, lowGames)) return null;
  if (highGames > GAMES_TO_WIN) return `a set can’t end ${label}. It ends at 6–0 to 6–4, 7–5 or 7–6.`;
  return mayBeUnfinished ? null : `${label} isn’t a finished set. A set ends at 6–0 to 6–4, 7–5 or 7–6.`;
}

function describeSetError(set, setIndex, { allowMatchTiebreak, mayBeUnfinished }) {
  if (isMatchTiebreak(set)) {
    if (setIndex !== DECIDING_SET_INDEX) return 'a match tiebreak can only replace the third set.';
    if (!allowMatchTiebreak) return 'this arena plays a full third set, not a match tiebreak.';
    return describeTiebreakError(set, 'match tiebreak', MATCH_TIEBREAK_POINTS);
  }
  if (isTiebreakSet(set)) {
    if (!hasTiebreakScore(set)) return `${formatPair(set.a, set.b)} needs a tiebreak score.`;
    return describeTiebreakError(set, 'tiebreak', TIEBREAK_POINTS);
  }
  const gamesError = describeGamesError(set, mayBeUnfinished);
  return gamesError ?? (hasTiebreakScore(set) ? 'only a 7–6 set has a tiebreak score.' : null);
}

function getIssueTopic(set) {
  if (isMatchTiebreak(set)) return 'match-tiebreak';
  return isTiebreakSet(set) ? 'tiebreak' : 'games';
}

const createIssue = (setIndex, cause, topic = 'games') => ({
  setIndex,
  topic,
  message: `Set ${setIndex + 1}: ${cause}`,
});

function findSetIssue(set, setIndex, options) {
  if (!isPresent(set?.a) || !isPresent(set.b)) return createIssue(setIndex, 'enter both players’ games.');
  if (!isCount(set.a) || !isCount(set.b)) return createIssue(setIndex, 'enter the games as whole numbers.');
  const cause = describeSetError(set, setIndex, options);
  return cause && createIssue(setIndex, cause, getIssueTopic(set));
}

/**
 * Returns the first reason that `sets` is not a valid score, as `{ setIndex, topic, message }`, or null.
 * `topic` is 'games', 'tiebreak' or 'match-tiebreak'. With `retired`, the match must be undecided.
 */
export function findScoreIssue(sets, { allowMatchTiebreak, retired }) {
  if (!Array.isArray(sets) || sets.length === 0) return createIssue(0, 'enter both players’ games.');

  const lastIndex = sets.length - 1;
  for (const [setIndex, set] of sets.entries()) {
    if (getMatchWinner(sets.slice(0, setIndex)))
      return createIssue(setIndex, `the match was already won after set ${setIndex}.`);
    const mayBeUnfinished = retired && setIndex === lastIndex;
    const issue = findSetIssue(set, setIndex, { allowMatchTiebreak, mayBeUnfinished });
    if (issue) return issue;
  }

  const isDecided = getMatchWinner(sets) !== null;
  if (retired && isDecided) return createIssue(lastIndex, 'this set finished the match, so nobody retired.');
  if (!retired && !isDecided)
    return createIssue(sets.length, 'the score is missing. It takes two sets to win.');
  return null;
}

/**
 * Returns `{ winner: 'a' | 'b' }` or `{ error }` for any `sets` value, and never throws.
 * `options.allowMatchTiebreak` permits a match tiebreak as the third set.
 * `options.retiredSide` ('a' or 'b') is the player who retired.
 */
export function judgeScore(sets, options) {
  const { allowMatchTiebreak, retiredSide } = options ?? {};
  const retired = retiredSide === 'a' || retiredSide === 'b';
  const issue = findScoreIssue(sets, { allowMatchTiebreak, retired });
  if (issue) return { error: issue.message };
  return { winner: retired ? getOppositeSide(retiredSide) : getMatchWinner(sets) };
}

/** Returns `sets` with `side` as player A. Applying it twice restores the original. */
export const orientSets = (sets, side) =>
  side === 'a' ? sets : sets.map(({ a, b, tbA, tbB }) => ({ a: b, b: a, tbA: tbB, tbB: tbA }));

function formatSet(set) {
  if (isMatchTiebreak(set)) return `[${formatPair(set.tbA, set.tbB)}]`;
  const games = formatPair(set.a, set.b);
  return hasTiebreakScore(set) ? `${games}(${Math.min(set.tbA, set.tbB)})` : games;
}

/** Returns '6–4 7–6(5)', '6–4 3–6 [10–8]', '6–4 2–1 ret.' or 'Walkover', with the games of `side` first. */
export function formatScore({ sets, retired, walkover }, side = 'a') {
  if (walkover) return 'Walkover';
  const score = orientSets(sets, side).map(formatSet).join(' ');
  return retired ? `${score} ret.` : score;
}
