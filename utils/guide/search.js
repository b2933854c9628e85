import { ARTICLES } from './articles.js';
import { createSearchIndex } from './searchIndex.js';
import { parseQuery } from './searchQuery.js';
import { splitWords, toTokens } from './searchTokens.js';

const MAX_RESULT_COUNT = 20;
// Results that score below this share of the best are mostly coincidences on one common word.
const MIN_SCORE_RATIO = 0.2;
const EXACT_TITLE_WEIGHT = 4;
const PARTIAL_TITLE_WEIGHT = 2.5;
// Of two equal matches, a full article answers more than a definition.
const GLOSSARY_WEIGHT = 0.8;

let index = null;
let titleKeysById = null;

/** `wordKey` starts with a space, so that one key contains another only from the start of a word. */
const createKeys = (words) => ({ wordKey: ` ${words.join(' ')}`, tokenKey: toTokens(words).join(' ') });

const isInTitle = (queryKeys, article) => titleKeysById.get(article.id).wordKey.includes(queryKeys.wordKey);

function getWeight(queryKeys, article) {
  if (titleKeysById.get(article.id).tokenKey === queryKeys.tokenKey) return EXACT_TITLE_WEIGHT;
  const sectionWeight = article.section === 'glossary' ? GLOSSARY_WEIGHT : 1;
  return sectionWeight * (isInTitle(queryKeys, article) ? PARTIAL_TITLE_WEIGHT : 1);
}

/** Returns the articles whose title or terms match `text`, best first. The first call builds the index. */
export function searchGuide(text) {
  index ??= createSearchIndex(ARTICLES);
  titleKeysById ??= new Map(ARTICLES.map(({ id, title }) => [id, createKeys(splitWords(title))]));

  const query = parseQuery(text, index.vocabulary);
  if (query.words.length === 0) return [];

  const queryKeys = createKeys(query.words);
  const results = index
    .scoreArticles(query)
    .map(({ article, score }) => ({ article, score: score * getWeight(queryKeys, article) }))
    .sort((first, second) => second.score - first.score);
  const bestArticles = results
    .filter(({ score }) => score >= results[0].score * MIN_SCORE_RATIO)
    .map(({ article }) => article);
  // A title that contains the text is listed whatever its score, even for an ignored word such as "tennis".
  const titleArticles = ARTICLES.filter((article) => isInTitle(queryKeys, article));
  return [...new Set([...bestArticles, ...titleArticles])].slice(0, MAX_RESULT_COUNT);
}
