import { toAsciiDigits } from '../functions/domain/digits.js';
import { listVisibleSets } from '../functions/domain/resultForm.js';

export const GAME_KEYS = ['a', 'b'];
export const TIEBREAK_KEYS = ['tbA', 'tbB'];

const ONE_DIGIT_PATTERN = /^\D*(\d?)/;
const TWO_DIGIT_PATTERN = /^\D*(\d{0,2})/;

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

/** Returns the visible field `offset` positions from the one called `name`, or undefined. */
export function findScoreField(values, name, offset = 0) {
  const fields = listScoreFields(values);
  return fields[fields.findIndex((field) => field.name === name) + offset];
}

function getDigitsPattern(field, set, text) {
  // From the loser of a set, a '1' and then a '7' is far more often 1–7 than the start of 17–19.
  const isOneSeven =
    field.key === 'tbA' && field.digits === '1' && text === '17' && set.a === '6' && set.tbB === '';
  return GAME_KEYS.includes(field.key) || isOneSeven ? ONE_DIGIT_PATTERN : TWO_DIGIT_PATTERN;
}

/** True if `digits`, just typed into `field` of `set`, is likely the first of two tiebreak digits. */
function expectsSecondDigit(field, set, digits) {
  if (digits.length !== 1 || GAME_KEYS.includes(field.key)) return false;
  // A first '2' moves the focus on, so retyping it is the way to enter 20 or more.
  if (field.digits !== '') return true;
  return digits === '1' && (field.key === 'tbA' || Number(set.tbA) >= MIN_POINTS_AGAINST_TEN);
}

/**
 * Enters `text` at the field `name`, and returns the new `sets` and the `focusedName` (null after the last field).
 * Extra digits fill the following fields, because a paste or a fast second tap arrives before the focus moves.
 */
export function enterScoreText(values, name, text) {
  const sets = values.sets.map((set) => ({ ...set }));
  let field = findScoreField(values, name);
  let remainingText = toAsciiDigits(text);
  do {
    const set = sets[field.setIndex];
    const [consumedText, digits] = getDigitsPattern(field, set, remainingText).exec(remainingText);
    set[field.key] = digits;
    remainingText = remainingText.slice(consumedText.length);
    if (digits === '' || (remainingText === '' && expectsSecondDigit(field, set, digits))) break;
    field = findScoreField({ ...values, sets }, field.name, 1);
  } while (field && /\d/.test(remainingText));
  return { sets, focusedName: field?.name ?? null };
}
