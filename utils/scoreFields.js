import { toAsciiDigits } from '../functions/domain/digits.js';
import { listVisibleSets } from '../functions/domain/resultForm.js';
import { getSetWinner } from '../functions/domain/score.js';
import { listTiebreakScores, parseTiebreakDigits } from './tiebreakDigits.js';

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

/** Returns what `parseTiebreakDigits` does if `text` appends digits to the end of a tiebreak, or else null. */
function parseAppendedTiebreak(values, field, text) {
  const { tbA, tbB } = values.sets[field.setIndex];
  const isAppended = /^\d+$/.test(text) && text !== field.digits && text.startsWith(field.digits);
  if (!isAppended || GAME_KEYS.includes(field.key)) return null;

  const { set, hasGames } = listVisibleSets(values)[field.setIndex];
  const scores = listTiebreakScores(hasGames ? getSetWinner(set) : null);
  if (field.key === 'tbA') return tbB === '' ? parseTiebreakDigits(text, scores) : null;
  // Only a second digit can revise `tbA`, as when 1–7 turns out to be the start of 17–19.
  const candidateScores =
    field.digits === '' || tbA === '' ? scores.filter((score) => score.tbA === tbA) : scores;
  return parseTiebreakDigits(tbA + text, candidateScores);
}

/** True if `digits`, just typed into `field` of `set`, is likely the first of two tiebreak digits. */
function expectsSecondDigit(field, set, digits) {
  if (digits.length !== 1 || GAME_KEYS.includes(field.key)) return false;
  // A first '3' moves the focus on, so retyping it is the way to enter 30 or more.
  if (field.digits !== '') return true;
  return digits === '1' && (field.key === 'tbA' || Number(set.tbA) >= MIN_POINTS_AGAINST_TEN);
}

/** Returns the `points` to assign to the set of `field`, and either `focusedKey` or the unread `extraText`. */
function parseFieldText(values, field, text) {
  const tiebreakEntry = parseAppendedTiebreak(values, field, text);
  if (tiebreakEntry) return tiebreakEntry;

  const [consumedText, digits] = (GAME_KEYS.includes(field.key) ? ONE_DIGIT_PATTERN : TWO_DIGIT_PATTERN).exec(
    text,
  );
  const points = { [field.key]: digits };
  const extraText = text.slice(consumedText.length);
  const keepsFocus =
    digits === '' || (extraText === '' && expectsSecondDigit(field, values.sets[field.setIndex], digits));
  return keepsFocus ? { points, focusedKey: field.key } : { points, extraText };
}

/**
 * Enters `text` at the field `name`, and returns the new `sets` and the `focusedName` (null after the last field).
 * `isIncomplete` is true if the next digit must be appended to the focused field instead of replacing it.
 * Extra digits fill the following fields, because a paste or a fast second tap arrives before the focus moves.
 */
export function enterScoreText(values, name, text) {
  const sets = values.sets.map((set) => ({ ...set }));
  let field = findScoreField(values, name);
  let remainingText = toAsciiDigits(text);
  do {
    const { points, focusedKey, extraText } = parseFieldText({ ...values, sets }, field, remainingText);
    Object.assign(sets[field.setIndex], points);
    if (focusedKey)
      return { sets, focusedName: getScoreFieldName(field.setIndex, focusedKey), isIncomplete: true };
    remainingText = extraText;
    const lastKey = 'tbB' in points ? 'tbB' : field.key;
    field = findScoreField({ ...values, sets }, getScoreFieldName(field.setIndex, lastKey), 1);
  } while (field && /\d/.test(remainingText));
  return { sets, focusedName: field?.name ?? null, isIncomplete: false };
}
