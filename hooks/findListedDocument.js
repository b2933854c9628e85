import { isDocumentSource } from '../firebase/reads.js';

const getListedPath = ({ queryKey: [, source] }) => (source?.originalPath ?? source?.path)?.join('/');

/**
 * Returns `{ data, updatedAt }` for the newest copy of the document `source` in any cached list, or undefined.
 * With it, a row opens its detail screen at once, and offline too.
 */
export function findListedDocument(queryClient, source) {
  if (!source || !isDocumentSource(source)) return undefined;
  const collectionPath = source.path.slice(0, -1).join('/');
  const documentId = source.path.at(-1);

  return queryClient
    .getQueryCache()
    .findAll({ predicate: (query) => getListedPath(query) === collectionPath })
    .flatMap(({ state }) => {
      const documents = state.data?.pages?.flat() ?? state.data ?? [];
      return documents
        .filter(({ id }) => id === documentId)
        .map((data) => ({ data, updatedAt: state.dataUpdatedAt }));
    })
    .sort((first, second) => second.updatedAt - first.updatedAt)[0];
}
