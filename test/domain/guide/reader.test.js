import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseArticleBody } from '../../../utils/guide/articleBody.js';
import { findArticle, listSectionArticles } from '../../../utils/guide/articles.js';
import { GLOSSARY_LETTERS, GLOSSARY_ROWS } from '../../../utils/guide/glossaryIndex.js';
import { formatArticleSource, listChapters } from '../../../utils/guide/sections.js';
import { preventScoreWrapping } from '../../../utils/guide/typography.js';

describe('parseArticleBody', () => {
  const body = [
    'Answer.',
    '![A caption](figure:spin)',
    '## First',
    'Text.',
    '- Item',
    '## Second',
    '|A|\n|-|\n|1|',
  ];
  const { introduction, sections } = parseArticleBody(body.join('\n\n'));

  it('starts the introduction after the short answer', () => {
    assert.deepEqual(introduction, [{ type: 'figure', figureId: 'spin', caption: 'A caption' }]);
  });

  it('groups blocks under their heading', () => {
    assert.deepEqual(
      sections.map(({ title, blocks }) => [title, ...blocks.map(({ type }) => type)]),
      [
        ['First', 'paragraph', 'list'],
        ['Second', 'table'],
      ],
    );
  });
});

describe('sections', () => {
  for (const section of ['rules', 'beginners', 'culture']) {
    it(`lists every ${section} article in a chapter`, () => {
      assert.deepEqual(
        listChapters(section).flatMap(({ articles }) => articles),
        listSectionArticles(section),
      );
    });
  }

  it('names the section and the rule numbers without repeating "Rules"', () => {
    const sources = ['legal-serve', 'foot-faults', 'wimbledon'].map(findArticle).map(formatArticleSource);
    assert.deepEqual(sources, ['Rules · 16 and 17', 'Rules · 18', 'Culture']);
  });
});

describe('glossary index', () => {
  it('has only letters, in alphabetical order', () => {
    assert.deepEqual(GLOSSARY_LETTERS, GLOSSARY_LETTERS.filter((letter) => /[A-Z]/.test(letter)).sort());
  });

  it('lists every entry once, in order', () => {
    assert.deepEqual(
      GLOSSARY_ROWS.flatMap(({ article }) => article ?? []),
      listSectionArticles('glossary'),
    );
  });
});

it('joins the two halves of a score, and no other dash', () => {
  assert.equal(preventScoreWrapping('6–4 in May–June'), '6–\u20604 in May–June');
});
