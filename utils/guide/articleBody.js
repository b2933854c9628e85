import { lexer } from 'marked';

/** Returns the id in an `article:id` or `figure:id` address. */
export const getLinkTargetId = (href) => href.slice(href.indexOf(':') + 1);

function toBlock(token) {
  const image = token.type === 'paragraph' && token.tokens.find(({ type }) => type === 'image');
  return image ? { type: 'figure', figureId: getLinkTargetId(image.href), caption: image.text } : token;
}

/**
 * Splits what follows the short answer into `introduction` blocks and `sections` of `{ title, blocks }`.
 * A block is marked's paragraph, list or table token, or `{ type: 'figure', figureId, caption }`.
 */
export function parseArticleBody(body) {
  const introduction = [];
  const sections = [];
  const tokens = lexer(body).filter(({ type }) => type !== 'space');
  for (const token of tokens.slice(1)) {
    if (token.type === 'heading') sections.push({ title: token.text, blocks: [] });
    else (sections.at(-1)?.blocks ?? introduction).push(toBlock(token));
  }
  return { introduction, sections };
}
