import assert from 'node:assert/strict';
import { test } from 'node:test';
import { marked } from 'marked';
import { z } from 'zod';
import { toSearchKey } from '../../../functions/domain/text.js';
import { ARTICLES, findArticle, getShortAnswer, listSectionArticles } from '../../../utils/guide/articles.js';

const RULE_COUNT = 31;
const MAX_SHORT_ANSWER_LENGTH = 280;
const MAX_COLUMN_COUNT = 3;

const idSchema = z.string().regex(/^[a-z\d]+(-[a-z\d]+)*$/);
const baseSchema = z.strictObject({
  id: idSchema,
  title: z.string().min(1).max(40),
  body: z.string().min(1),
  terms: z.array(z.string().min(1)).min(1),
  related: z.array(idSchema).min(1),
});
const articleSchema = z.discriminatedUnion('section', [
  baseSchema.extend({
    section: z.literal('rules'),
    reference: z.string().min(1),
    ruleNumbers: z.array(z.int().min(1).max(RULE_COUNT)),
  }),
  baseSchema.extend({ section: z.enum(['beginners', 'culture']) }),
  baseSchema.extend({ section: z.literal('glossary'), id: idSchema.startsWith('glossary-') }),
]);

const RULES_ARTICLES = listSectionArticles('rules');
const GLOSSARY_ENTRIES = listSectionArticles('glossary');

function listMarkdownTokens(article, type) {
  const tokens = [];
  marked.walkTokens(marked.lexer(article.body), (token) => {
    if (token.type === type) tokens.push(token);
  });
  return tokens;
}

test('every article matches the schema of its section', () => {
  for (const article of ARTICLES) {
    const { error } = articleSchema.safeParse(article);
    assert.ok(!error, `${article.id}: ${error?.message}`);
  }
});

test('ids are unique', () => {
  assert.equal(new Set(ARTICLES.map(({ id }) => id)).size, ARTICLES.length);
});

test('every section has its minimum article count', () => {
  const minimumCounts = { rules: 26, beginners: 17, culture: 16, glossary: 150 };
  for (const [section, minimumCount] of Object.entries(minimumCounts)) {
    assert.ok(listSectionArticles(section).length >= minimumCount, section);
  }
});

test('the Rules section covers all 31 rules', () => {
  const expectedNumbers = Array.from({ length: RULE_COUNT }, (_, index) => index + 1);
  assert.deepEqual(
    new Set(RULES_ARTICLES.flatMap(({ ruleNumbers }) => ruleNumbers)),
    new Set(expectedNumbers),
  );
});

test('a reference names the rule numbers of its article', () => {
  for (const { id, reference, ruleNumbers } of RULES_ARTICLES) {
    const referencedNumbers = reference.startsWith('Rule') ? reference.match(/\d+/g).map(Number) : [];
    assert.deepEqual(referencedNumbers, ruleNumbers, id);
  }
});

test('every link in a body resolves to an article', () => {
  const validHrefs = new Set(ARTICLES.map(({ id }) => `article:${id}`));
  for (const article of ARTICLES) {
    for (const { href } of listMarkdownTokens(article, 'link')) {
      assert.ok(validHrefs.has(href), `${article.id} links to ${href}`);
    }
  }
});

test('every related id resolves to another article', () => {
  for (const { id, related } of ARTICLES) {
    for (const relatedId of related) {
      assert.ok(relatedId !== id && findArticle(relatedId), `${id} lists ${relatedId}`);
    }
  }
});

test('the first related id of a glossary entry is a full article', () => {
  for (const { id, related } of GLOSSARY_ENTRIES) {
    assert.notEqual(findArticle(related[0]).section, 'glossary', id);
  }
});

test('the glossary is in alphabetical order', () => {
  const titleKeys = GLOSSARY_ENTRIES.map(({ title }) => toSearchKey(title));
  assert.deepEqual(titleKeys, titleKeys.toSorted());
});

test('every short answer is plain text', () => {
  for (const article of ARTICLES) {
    assert.doesNotMatch(getShortAnswer(article), /[*[\]#|\n]/, article.id);
  }
});

test('every short answer is within the length limit', () => {
  for (const article of ARTICLES) {
    assert.ok(getShortAnswer(article).length <= MAX_SHORT_ANSWER_LENGTH, article.id);
  }
});

test('no table has more columns than a narrow phone can show', () => {
  for (const article of ARTICLES) {
    for (const { header } of listMarkdownTokens(article, 'table')) {
      assert.ok(header.length <= MAX_COLUMN_COUNT, article.id);
    }
  }
});

test('getShortAnswer returns the first paragraph', () => {
  assert.equal(getShortAnswer({ body: 'It is in.\n\n## Why\n\nLines count.' }), 'It is in.');
});

test('findArticle returns null for an unknown id', () => {
  assert.equal(findArticle('constructor'), null);
});
