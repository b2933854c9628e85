import MiniSearch from 'minisearch';
import { COMMON_WORDS, isTopicToken, splitWords, toTokens } from './searchTokens.js';
import { createVocabulary } from './vocabulary.js';

const listPhrases = ({ title, terms, ruleNumbers = [] }) => [
  title,
  ...terms,
  ...ruleNumbers.map((ruleNumber) => `rule ${ruleNumber}`),
];

/** Indexes `documents` of `{ articleId, tokens }`, whose tokens are already normalized and stemmed. */
function createTokenIndex(documents) {
  const index = new MiniSearch({
    fields: ['text'],
    storeFields: ['articleId'],
    tokenize: (text) => text.split(' '),
  });
  index.addAll(documents.map(({ articleId, tokens }, id) => ({ id, articleId, text: tokens.join(' ') })));
  return index;
}

/** Returns a Map from the id of each matching article to the score of its best document in `index`. */
function findBestScores(index, { words, weights }) {
  const hasTopic = toTokens(words).some(isTopicToken);
  const results = index.search([...weights.keys()].join(' '), {
    boostTerm: (token) => weights.get(token),
    filter: ({ terms }) => !hasTopic || terms.some(isTopicToken),
  });
  const scores = new Map();
  for (const { articleId, score } of results) {
    scores.set(articleId, Math.max(score, scores.get(articleId) ?? 0));
  }
  return scores;
}

/**
 * Indexes the phrases of `articles` twice. One document per phrase rewards words that occur together
 * ("serve hits my partner"); one document per article rewards words spread over several of its phrases.
 */
export function createSearchIndex(articles) {
  const words = [...COMMON_WORDS];
  const phraseDocuments = [];
  const articleDocuments = [];
  for (const article of articles) {
    const articleId = article.id;
    const wordsByPhrase = listPhrases(article).map(splitWords);
    const tokensByPhrase = wordsByPhrase.map(toTokens);
    words.push(...wordsByPhrase.flat());
    phraseDocuments.push(...tokensByPhrase.map((tokens) => ({ articleId, tokens })));
    articleDocuments.push({ articleId, tokens: tokensByPhrase.flat() });
  }
  const phraseIndex = createTokenIndex(phraseDocuments);
  const articleIndex = createTokenIndex(articleDocuments);

  /** Returns `{ articleId, score }` for each article that matches `query`, a result of parseQuery. */
  function scoreArticles(query) {
    const articleScores = findBestScores(articleIndex, query);
    return [...findBestScores(phraseIndex, query)].map(([articleId, phraseScore]) => ({
      articleId,
      score: phraseScore + articleScores.get(articleId),
    }));
  }

  return { vocabulary: createVocabulary(words), scoreArticles };
}
