import { isTiebreakWon, MATCH_TIEBREAK_POINTS, TIEBREAK_POINTS } from '../functions/domain/score.js';

// One more would make the common 2–7 a prefix of 27–29.
const MAX_PREDICTED_POINTS = 28;
const POINT_COUNTS = Array.from({ length: MAX_PREDICTED_POINTS + 1 }, (_, points) => points);

/**
 * Returns the legal scores as `{ tbA, digits }`, by ascending `tbA`, where `digits` is both sides' points.
 * `winnerSide` is the set's winner, or null for a match tiebreak.
 */
export function listTiebreakScores(winnerSide) {
  const targetPoints = winnerSide ? TIEBREAK_POINTS : MATCH_TIEBREAK_POINTS;
  const isLegal = (tbA, tbB) =>
    (winnerSide !== 'b' && isTiebreakWon(tbA, tbB, targetPoints)) ||
    (winnerSide !== 'a' && isTiebreakWon(tbB, tbA, targetPoints));
  return POINT_COUNTS.flatMap((tbA) =>
    POINT_COUNTS.filter((tbB) => isLegal(tbA, tbB)).map((tbB) => ({ tbA: `${tbA}`, digits: `${tbA}${tbB}` })),
  );
}

const splitDigits = (digits, { tbA }) => ({
  tbA: digits.slice(0, tbA.length),
  tbB: digits.slice(tbA.length),
});

/**
 * Reads `digits`, typed without a separator, as one of `scores`. Returns null if none fits,
 * `{ points, focusedKey }` while more digits can follow, and otherwise `{ points, extraText }`.
 */
export function parseTiebreakDigits(digits, scores) {
  const completeScore = scores.findLast((score) => digits.startsWith(score.digits));
  const longerScores = scores.filter((score) => score.digits !== digits && score.digits.startsWith(digits));
  if (longerScores.length > 0) {
    const points = splitDigits(
      digits,
      completeScore?.digits === digits ? completeScore : longerScores.at(-1),
    );
    const isTopComplete = points.tbB !== '' || longerScores.every(({ tbA }) => tbA === digits);
    return { points, focusedKey: isTopComplete ? 'tbB' : 'tbA' };
  }
  if (!completeScore) return null;
  return {
    points: splitDigits(completeScore.digits, completeScore),
    extraText: digits.slice(completeScore.digits.length),
  };
}
