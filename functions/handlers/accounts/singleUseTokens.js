import { z } from 'zod';
import { runTransaction } from '../core/transaction.js';
import { generateToken, hashToken } from './hashes.js';

/** 256 bits in hex: a token, or the hash of one. */
export const tokenSchema = z.hex().length(64);

/** Stores `fields` under the hash of a new token, and returns the token. */
export async function issueToken({ db }, collectionName, fields) {
  const token = generateToken();
  await db.collection(collectionName).doc(hashToken(token)).create(fields);
  return token;
}

/** Deletes and returns the document of `token`. Every later or parallel call returns null. */
export const consumeToken = (context, collectionName, token) =>
  runTransaction(context, async ({ db, transaction }) => {
    const ref = db.collection(collectionName).doc(hashToken(token));
    const document = await transaction.getDocument(ref);
    if (document) transaction.delete(ref);
    return document;
  });
