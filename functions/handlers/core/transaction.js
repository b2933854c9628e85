import DataLoader from 'dataloader';
import { GrpcStatus } from 'firebase-admin/firestore';
import pRetry from 'p-retry';
import { Refusal } from '../../domain/refusal.js';
import { toDocument } from './documents.js';

// The SDK does not retry a failed `lastUpdateTime` precondition or a failed `create`.
const CONFLICT_CODES = [GrpcStatus.FAILED_PRECONDITION, GrpcStatus.ALREADY_EXISTS];
const RETRY_OPTIONS = { retries: 40, minTimeout: 20, maxTimeout: 500, randomize: true, maxRetryTime: 25_000 };

const isConflict = (error) => CONFLICT_CODES.includes(error.code);

// Firestore rejects a read that follows a write. Buffering the writes lets a handler compose steps that
// each read and then write. Reads never see the buffered writes.
async function runWithBufferedWrites(firestoreTransaction, operation) {
  const bufferedWrites = [];
  const createBufferedMethod =
    (methodName) =>
    (...writeArguments) => {
      bufferedWrites.push({ methodName, writeArguments });
    };

  // Merges the reads that start in the same tick into one round trip.
  const snapshotLoader = new DataLoader((refs) => firestoreTransaction.getAll(...refs), { cache: false });
  const getDocument = async (ref) => toDocument(await snapshotLoader.load(ref));

  const result = await operation({
    getDocument,
    getDocuments: (refs) => Promise.all(refs.map(getDocument)),
    runQuery: async (query) => (await firestoreTransaction.get(query)).docs.map(toDocument),
    create: createBufferedMethod('create'),
    set: createBufferedMethod('set'),
    update: createBufferedMethod('update'),
    delete: createBufferedMethod('delete'),
  });

  for (const { methodName, writeArguments } of bufferedWrites)
    firestoreTransaction[methodName](...writeArguments);
  return result;
}

/**
 * Runs `operation({ ...context, transaction })` in a Firestore transaction, and reruns it after a write conflict.
 * With `conflictReason`, a `create` of an existing document refuses with that reason instead.
 */
export async function runTransaction(context, operation, { conflictReason } = {}) {
  const runAttempt = () =>
    context.db.runTransaction((firestoreTransaction) =>
      runWithBufferedWrites(firestoreTransaction, (transaction) => operation({ ...context, transaction })),
    );
  const isFinalConflict = (error) => Boolean(conflictReason) && error.code === GrpcStatus.ALREADY_EXISTS;

  try {
    return await pRetry(runAttempt, {
      ...RETRY_OPTIONS,
      shouldRetry: ({ error }) => isConflict(error) && !isFinalConflict(error),
    });
  } catch (error) {
    if (isFinalConflict(error)) throw new Refusal(conflictReason);
    if (error.code === GrpcStatus.ABORTED) throw new Refusal('busy');
    throw error;
  }
}
