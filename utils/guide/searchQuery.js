import { isTopicToken, splitWords, toToken, toTokens } from './searchTokens.js';

// Bounds the work for pasted text.
const MAX_TEXT_LENGTH = 200;
const REDUNDANT_PHRASE = /\bin tennis\b/i;
const WEAK_WEIGHT = 0.4;
const COMPLETION_WEIGHT = 0.7;
// For a last word that is already whole: "back" may be the start of "backhand".
const EXTENSION_WEIGHT = 0.2;

/** Tells whether the guide spells two words as one: "tie break", or the half-typed "tie br". */
function isCompound(firstWord, secondWord, vocabulary) {
  const compound = firstWord + secondWord;
  if (toToken(firstWord) === null || toToken(secondWord) === null || /\d/.test(compound)) return false;
  if (vocabulary.hasWord(secondWord)) return vocabulary.hasWord(compound);
  return vocabulary.hasWord(compound) || vocabulary.listCompletions(compound).length > 0;
}

function joinCompounds(words, vocabulary) {
  const joinedWords = [];
  for (const word of words) {
    const shouldJoin = joinedWords.length > 0 && isCompound(joinedWords.at(-1), word, vocabulary);
    joinedWords.push(shouldJoin ? joinedWords.pop() + word : word);
  }
  return joinedWords;
}

function correctWord(word, vocabulary) {
  if (vocabulary.hasWord(word)) return [word];
  const correction = vocabulary.findCorrection(word);
  return correction ? [correction] : (vocabulary.splitCompound(word) ?? [word]);
}

/** Returns the spelling-corrected `words` of `text`, and `weights`: a Map of the tokens to search for. */
export function parseQuery(text, vocabulary) {
  const relevantText = text.slice(0, MAX_TEXT_LENGTH).replace(REDUNDANT_PHRASE, '');
  const typedWords = joinCompounds(splitWords(relevantText), vocabulary);
  const lastWord = typedWords.at(-1);
  const completions = lastWord ? vocabulary.listCompletions(lastWord) : [];
  const isLastWordPartial = completions.length > 0 && !vocabulary.hasWord(lastWord);
  const words = typedWords.flatMap((word) =>
    word === lastWord && isLastWordPartial ? [word] : correctWord(word, vocabulary),
  );

  const weights = new Map();
  for (const token of toTokens(completions)) {
    weights.set(token, isLastWordPartial ? COMPLETION_WEIGHT : EXTENSION_WEIGHT);
  }
  for (const token of toTokens(words)) {
    weights.set(token, isTopicToken(token) ? 1 : WEAK_WEIGHT);
  }
  return { words, weights };
}
