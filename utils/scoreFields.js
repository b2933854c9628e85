import { listVisibleSets } from '../functions/domain/resultForm.js';

export const GAME_KEYS = ['a', 'b'];
export const TIEBREAK_KEYS = ['tbA', 'tbB'];

// A player reaches ten tiebreak points only if the opponent has at least eight.
const MIN_POINTS_AGAINST_TEN = 8;

export const getScoreFieldName = (setIndex, key) => `sets.${setIndex}.${key}`;

/** Returns the result form's visible score fields in typing order, as `{ name, setIndex, key, digits }`. */
export const listScoreFields = (values) =>
  listVisibleSets(values).flatMap(({ setIndex, hasGames, hasTiebreak }) =>
    [...(hasGames ? GAME_KEYS : []), ...(hasTiebreak ? TIEBREAK_KEYS : [])].map((key) => ({
      name: getScoreFieldName(setIndex, key),
      setIndex,
      key,
      digits: values.sets[setIndex][key],
    })),
  );

/** False while `field` is empty, or holds a tiebreak digit that a second one is likely to follow. */
export function isFieldComplete(values, { setIndex, key, digits }, previousDigits) {
  if (digits.length !== 1 || GAME_KEYS.includes(key)) return digits !== '';
  // A first '2' moves the focus on, so retyping it is the way to enter 20 or more.
  if (previousDigits !== '') return false;
  return digits !== '1' || (key === 'tbB' && Number(values.sets[setIndex].tbA) < MIN_POINTS_AGAINST_TEN);
}
