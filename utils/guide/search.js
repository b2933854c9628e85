import MiniSearch from 'minisearch';
import { toSearchKey } from '../../functions/domain/text.js';
import { ARTICLES, findArticle } from './articles.js';

let index = null;

function buildIndex() {
  const miniSearch = new MiniSearch({
    fields: ['title', 'terms'],
    processTerm: toSearchKey,
    searchOptions: { boost: { title: 2 }, prefix: true, fuzzy: 0.2 },
  });
  miniSearch.addAll(ARTICLES);
  return miniSearch;
}

/** Returns the articles that match `text`, best first. */
export function searchGuide(text) {
  index ??= buildIndex();
  return index.search(text).map((result) => findArticle(result.id));
}
