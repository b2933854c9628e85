import { stemmer } from 'stemmer';
import searchWords from '../../content/guide/searchWords.json' with { type: 'json' };
import { toSearchKey } from '../../functions/domain/text.js';

const IGNORED_WORDS = new Set(searchWords.ignored);
const CANONICAL_STEMS = new Map(
  Object.entries(searchWords.synonyms).flatMap(([canonicalWord, synonyms]) =>
    synonyms.map((synonym) => [stemmer(synonym), stemmer(canonicalWord)]),
  ),
);

/** Words that a search may contain although no title or term does. */
export const COMMON_WORDS = [
  ...searchWords.ignored,
  ...searchWords.weak,
  ...Object.values(searchWords.synonyms).flat(),
];

/** Splits `text` into lowercase words. A pair of digits, as in "7–6", "7 6" or "4.0", is one word. */
export const splitWords = (text) =>
  toSearchKey(text.replace(/\b(\d)[-–/. ](\d)\b/g, '$1:$2')).match(/\d:\d|[a-z\d]+/g) ?? [];

/** Returns the token that `word` shares with its synonyms and inflections, or null for an ignored word. */
export function toToken(word) {
  if (IGNORED_WORDS.has(word)) return null;
  const stem = stemmer(word);
  return CANONICAL_STEMS.get(stem) ?? stem;
}

export const toTokens = (words) => words.map(toToken).filter((token) => token !== null);

const WEAK_TOKENS = new Set(toTokens(searchWords.weak));

/** A weak token, such as "who", affects the order of results but does not name a topic. */
export const isTopicToken = (token) => !WEAK_TOKENS.has(token);
