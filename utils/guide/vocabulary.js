import SearchableMap from 'minisearch/SearchableMap';
import { toToken } from './searchTokens.js';

const MIN_PART_LENGTH = 2;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 7;
const MAX_EDIT_COUNT = 2;
const MAX_COMPLETION_COUNT = 8;

function getAllowedEditCount(word) {
  if (/\d/.test(word) || word.length < MIN_LENGTH_FOR_ONE_EDIT) return 0;
  return word.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : MAX_EDIT_COUNT;
}

const sortLetters = (word) => [...word].sort().join('');

/** Returns spelling lookups over `words`. A word that occurs more often wins a tie. */
export function createVocabulary(words) {
  const counts = new SearchableMap();
  for (const word of words) counts.update(word, (count = 0) => count + 1);
  const tokens = new Set([...counts.keys()].map(toToken));
  const compareByFrequency = (first, second) => counts.get(second) - counts.get(first);

  /** Accepts any inflection of a listed word. */
  const hasWord = (word) => tokens.has(toToken(word));

  const listCompletions = (prefix) =>
    [...counts.atPrefix(prefix).keys()].sort(compareByFrequency).slice(0, MAX_COMPLETION_COUNT);

  /** Returns the two listed words that `word` joins, as in "footfault", or null. */
  function splitCompound(word) {
    for (let index = MIN_PART_LENGTH; index <= word.length - MIN_PART_LENGTH; index += 1) {
      const parts = [word.slice(0, index), word.slice(index)];
      if (parts.every((part) => counts.has(part) && toToken(part) !== null)) return parts;
    }
    return null;
  }

  /** Returns the nearest listed word to a misspelt `word`, or null. */
  function findCorrection(word) {
    const candidates = [...counts.fuzzyGet(word, MAX_EDIT_COUNT)]
      // Levenshtein distance counts transposed letters as two edits, but they are one typing error.
      .map(([candidate, [, distance]]) => ({
        candidate,
        editCount: sortLetters(candidate) === sortLetters(word) ? 1 : distance,
      }))
      // A different first letter usually means a different word: "bake" is not "take".
      .filter(
        ({ candidate, editCount }) => candidate[0] === word[0] && editCount <= getAllowedEditCount(word),
      )
      .sort(
        (first, second) =>
          first.editCount - second.editCount || compareByFrequency(first.candidate, second.candidate),
      );
    return candidates[0]?.candidate ?? null;
  }

  return { hasWord, listCompletions, splitCompound, findCorrection };
}
