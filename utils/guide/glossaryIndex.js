import { toSearchKey } from '../../functions/domain/text.js';
import { listSectionArticles } from './articles.js';

const ENTRY_ROWS = listSectionArticles('glossary').map((article) => ({
  id: article.id,
  letter: toSearchKey(article.title)[0].toUpperCase(),
  article,
}));

export const GLOSSARY_LETTERS = [...new Set(ENTRY_ROWS.map((row) => row.letter))];

/** `{ id, letter, article }` rows. Each letter starts with a heading row, whose `article` is null. */
export const GLOSSARY_ROWS = GLOSSARY_LETTERS.flatMap((letter) => [
  { id: letter, letter, article: null },
  ...ENTRY_ROWS.filter((row) => row.letter === letter),
]);
