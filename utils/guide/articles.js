import beginners from '../../content/guide/beginners.json' with { type: 'json' };
import culture from '../../content/guide/culture.json' with { type: 'json' };
import glossary from '../../content/guide/glossary.json' with { type: 'json' };
import rules from '../../content/guide/rules.json' with { type: 'json' };

export const ARTICLES = [...rules, ...beginners, ...culture, ...glossary];

const ARTICLES_BY_ID = new Map(ARTICLES.map((article) => [article.id, article]));

export const findArticle = (id) => ARTICLES_BY_ID.get(id) ?? null;

/** Returns the articles of `section` in reading order, which is alphabetical for the glossary. */
export const listSectionArticles = (section) => ARTICLES.filter((article) => article.section === section);

/** Returns the first paragraph of the body, which is plain text. */
export const getShortAnswer = (article) => article.body.split('\n\n', 1)[0];
