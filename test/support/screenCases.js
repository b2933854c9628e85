import { importTable } from './importTable.js';

export const SCREEN_CASES = await importTable(new URL('../screens/', import.meta.url), 'screenCases');

/** Returns each case of test/screens as JSON: `{ route, params, userId, textPattern }`. */
export function resolveScreenCases(backend) {
  const escapePattern = (text) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return Promise.all(
    SCREEN_CASES.map(async ({ route, userId, text, getParams }) => ({
      route,
      params: await getParams?.(backend),
      userId,
      textPattern: typeof text === 'string' ? escapePattern(text) : text.source,
    })),
  );
}
