import { z } from 'zod';
import { getPlayerId } from './matches.js';
import {
  DECIDING_SET_INDEX,
  findScoreIssue,
  getMatchWinner,
  getOppositeSide,
  getSetWinner,
  isMatchTiebreak,
  isTiebreakSet,
  MAX_SET_COUNT,
  orientSets,
} from './score.js';

// The form's side 'a' is its top row, which is the match's `topSide`. Scores are strings of digits.

const toNumber = (digits) => (digits === '' ? null : Number(digits));
const toDigits = (value) => String(value ?? '');
const isBlankSet = (set) => Object.values(set).every((value) => value === null);

function parseSet(fields) {
  const games = { a: toNumber(fields.a), b: toNumber(fields.b) };
  return isTiebreakSet(games)
    ? { ...games, tbA: toNumber(fields.tbA), tbB: toNumber(fields.tbB) }
    : { ...games, tbA: null, tbB: null };
}

function parseMatchTiebreak(fields) {
  const [tbA, tbB] = [toNumber(fields.tbA), toNumber(fields.tbB)];
  if (tbA === null && tbB === null) return { a: null, b: null, tbA, tbB };
  return tbA > tbB ? { a: 1, b: 0, tbA, tbB } : { a: 0, b: 1, tbA, tbB };
}

/** True once the players have won one set each. */
export function hasDecidingSet(values) {
  const winners = values.sets.slice(0, DECIDING_SET_INDEX).map(parseSet).map(getSetWinner);
  return winners.includes('a') && winners.includes('b');
}

/** A selected match tiebreak keeps the choice open after an organizer disallows it, so that it can be undone. */
export const canChooseDecider = (values, allowMatchTiebreak) =>
  (allowMatchTiebreak || values.isMatchTiebreak) && hasDecidingSet(values);

/** Returns the sets that the form shows, as `{ setIndex, set, hasGames, hasTiebreak }`. Hidden input is ignored. */
export function listVisibleSets(values) {
  if (values.ending === 'walkover') return [];
  const setCount = hasDecidingSet(values) ? MAX_SET_COUNT : DECIDING_SET_INDEX;
  return values.sets.slice(0, setCount).map((fields, setIndex) => {
    const hasGames = setIndex !== DECIDING_SET_INDEX || !values.isMatchTiebreak;
    const set = hasGames ? parseSet(fields) : parseMatchTiebreak(fields);
    return { setIndex, set, hasGames, hasTiebreak: !hasGames || isTiebreakSet(set) };
  });
}

function listEnteredSets(values) {
  const sets = listVisibleSets(values).map(({ set }) => set);
  while (sets.length > 0 && isBlankSet(sets.at(-1))) sets.pop();
  return sets;
}

export function findFormIssue(values, allowMatchTiebreak) {
  if (values.ending === 'walkover') return null;
  return findScoreIssue(listEnteredSets(values), {
    allowMatchTiebreak,
    retired: values.ending === 'retired',
  });
}

const digitsSchema = z.string().regex(/^\d{0,2}$/);

export const createResultFormSchema = (allowMatchTiebreak) =>
  z
    .object({
      ending: z.enum(['played', 'retired', 'walkover']),
      loserSide: z.enum(['a', 'b']).nullable(),
      isMatchTiebreak: z.boolean(),
      sets: z.array(z.object({ a: digitsSchema, b: digitsSchema, tbA: digitsSchema, tbB: digitsSchema })),
    })
    .superRefine((values, context) => {
      if (values.ending !== 'played' && values.loserSide === null)
        context.addIssue({ code: 'custom', path: ['loserSide'], message: 'Choose one of the two players.' });
      const issue = findFormIssue(values, allowMatchTiebreak);
      if (issue) context.addIssue({ code: 'custom', path: ['sets'], message: issue.message });
    });

function getEnding({ retired, walkover }) {
  if (walkover) return 'walkover';
  return retired ? 'retired' : 'played';
}

export function toFormValues(match, topSide) {
  const sets = orientSets(match.sets, topSide);
  const ending = getEnding(match);
  const loserSide = match.winnerId === getPlayerId(match, topSide) ? 'b' : 'a';
  return {
    ending,
    loserSide: ending === 'played' ? null : loserSide,
    isMatchTiebreak: sets.some(isMatchTiebreak),
    sets: Array.from({ length: MAX_SET_COUNT }, (_, setIndex) => {
      const set = sets[setIndex] ?? {};
      const games = isMatchTiebreak(set) ? {} : set;
      return { a: toDigits(games.a), b: toDigits(games.b), tbA: toDigits(set.tbA), tbB: toDigits(set.tbB) };
    }),
  };
}

/** Converts valid form `values` to the outcome of `match`. */
export function toOutcome(values, match, topSide) {
  const sets = listEnteredSets(values);
  const isTopWinner = values.ending === 'played' ? getMatchWinner(sets) === 'a' : values.loserSide === 'b';
  return {
    sets: orientSets(sets, topSide),
    retired: values.ending === 'retired',
    walkover: values.ending === 'walkover',
    winnerId: getPlayerId(match, isTopWinner ? topSide : getOppositeSide(topSide)),
  };
}
