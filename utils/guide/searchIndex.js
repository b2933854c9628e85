import MiniSearch from 'minisearch';
import { COMMON_WORDS, isTopicToken, splitWords, toTokens } from './searchTokens.js';
import { createVocabulary } from './vocabulary.js';

/** Returns the searchable phrases of `article`, each as `{ article, words, tokens }`. */
function listPhrases(article) {
  const { title, terms, ruleNumbers = [] } = article;
  return [title, ...terms, ...ruleNumbers.map((ruleNumber) => `rule ${ruleNumber}`)]
    .map(splitWords)
    .map((words) => ({ article, words, tokens: toTokens(words) }));
}

const mergePhrases = (phrases) => ({
  article: phrases[0].article,
  tokens: phrases.flatMap(({ tokens }) => tokens),
});

/** Indexes `documents`. Returns a function from a query to a Map of each article's best document score. */
function createScorer(documents) {
  // Results are resolved by array index, because `storeFields` makes a search several times slower.
  const index = new MiniSearch({ fields: ['text'], tokenize: (text) => text.split(' ') });
  index.addAll(documents.map(({ tokens }, id) => ({ id, text: tokens.join(' ') })));

  return ({ words, weights }) => {
    const hasTopic = toTokens(words).some(isTopicToken);
    const results = index.search([...weights.keys()].join(' '), {
      boostTerm: (token) => weights.get(token),
      filter: ({ terms }) => !hasTopic || terms.some(isTopicToken),
    });
    const scores = new Map();
    for (const { id, score } of results) {
      const { article } = documents[id];
      scores.set(article, Math.max(score, scores.get(article) ?? 0));
    }
    return scores;
  };
}

/**
 * Indexes the phrases of `articles` twice. One document per phrase rewards words that occur together
 * ("serve hits my partner"); one document per article rewards words spread over several of its phrases.
 */
export function createSearchIndex(articles) {
  const phrasesByArticle = articles.map(listPhrases);
  const phrases = phrasesByArticle.flat();
  const scoreByPhrase = createScorer(phrases);
  const scoreByArticle = createScorer(phrasesByArticle.map(mergePhrases));
  const vocabulary = createVocabulary([...COMMON_WORDS, ...phrases.flatMap(({ words }) => words)]);

  /** Returns `{ article, score }` for each article that matches `query`, a result of parseQuery. */
  function scoreArticles(query) {
    const articleScores = scoreByArticle(query);
    return [...scoreByPhrase(query)].map(([article, phraseScore]) => ({
      article,
      score: phraseScore + articleScores.get(article),
    }));
  }

  return { vocabulary, scoreArticles };
}
