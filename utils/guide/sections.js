import { listSectionArticles } from './articles.js';

export const SECTIONS = {
  rules: { title: 'Rules', summary: 'Serving to line calls', icon: 'reader' },
  glossary: { title: 'Glossary', summary: 'Ace to wild card', icon: 'text' },
  culture: { title: 'Culture', summary: 'Majors and history', icon: 'earth' },
  beginners: { title: 'Beginners', summary: 'Your first match', icon: 'school' },
};

// Keyed by the id of the article that starts each chapter.
const CHAPTER_TITLES = {
  'court-and-net': 'Court and equipment',
  'scoring-a-game': 'Scoring',
  'the-toss': 'Ends and boundaries',
  'serving-order': 'Serving',
  'losing-a-point': 'During the point',
  'correcting-errors': 'Running a match',
  'line-calls': 'Without an umpire',
  'wheelchair-tennis': 'Adapted rules',
  'tennis-in-five-minutes': 'Before you start',
  grips: 'Strokes',
  footwork: 'Movement and tactics',
  'red-orange-green': 'Getting on court',
  'ladders-and-draws': 'Competing at your club',
  origins: 'How it began',
  'australian-open': 'The majors',
  'davis-cup': 'Playing for a country',
  surfaces: 'The professional game',
  'club-etiquette': 'At the club',
};

/** Returns `[{ title, articles }]` in reading order, for any section but the glossary. */
export function listChapters(section) {
  const chapters = [];
  for (const article of listSectionArticles(section)) {
    const title = CHAPTER_TITLES[article.id];
    if (title) chapters.push({ title, articles: [] });
    chapters.at(-1).articles.push(article);
  }
  return chapters;
}

/** Returns 'Rules · 16 and 17', 'Rules · Appendix VI' or 'Culture'. */
export function formatArticleSource({ section, reference }) {
  const { title } = SECTIONS[section];
  return reference ? `${title} · ${reference.replace(/^Rules? /, '')}` : title;
}
