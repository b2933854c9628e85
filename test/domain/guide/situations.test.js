import assert from 'node:assert/strict';
import { it } from 'node:test';
import { z } from 'zod';
import { findArticle } from '../../../utils/guide/articles.js';
import { SITUATION_GROUPS, SITUATIONS } from '../../../utils/guide/situations.js';

const textSchema = z.string().min(1);

const situationSchema = z.strictObject({
  id: textSchema,
  event: textSchema,
  outcome: z.enum(['point', 'fault', 'replay', 'play-on']),
  ruling: textSchema,
  explanation: textSchema,
  exception: textSchema.optional(),
  reference: z.string().regex(/^(Rules? \d|The Code \(US\) §\d)/),
  articleId: textSchema,
});

const groupSchema = z.strictObject({
  id: textSchema,
  title: textSchema,
  summary: textSchema,
  icon: textSchema,
  situations: z.array(situationSchema).nonempty(),
});

it('holds every group and situation to the schema', () => {
  assert.ifError(z.array(groupSchema).safeParse(SITUATION_GROUPS).error);
});

it('covers at least 25 situations', () => {
  assert.ok(SITUATIONS.length >= 25);
});

it('gives every situation a unique id', () => {
  assert.equal(new Set(SITUATIONS.map(({ id }) => id)).size, SITUATIONS.length);
});

it('links every situation to a Rules article', () => {
  const unlinked = SITUATIONS.filter(({ articleId }) => findArticle(articleId)?.section !== 'rules');
  assert.deepEqual(unlinked, []);
});

it('cites a rule that the linked article covers', () => {
  const mismatched = SITUATIONS.filter(({ reference, articleId }) => {
    const citedNumbers = reference.match(/\d+/g).map(Number);
    const coveredNumbers = findArticle(articleId).ruleNumbers;
    return reference.startsWith('Rule') && !citedNumbers.some((number) => coveredNumbers.includes(number));
  });
  assert.deepEqual(mismatched, []);
});
