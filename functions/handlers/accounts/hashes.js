import { createHash, createHmac, randomBytes } from 'node:crypto';

/** Addresses and codes are enumerable, so their hashes are keyed: a database leak does not reveal them. */
export const hashWithKey = ({ settings }, ...values) =>
  createHmac('sha256', settings.codeHashKey).update(JSON.stringify(values)).digest('hex');

/** Returns the hex SHA-256 digest of a high-entropy `token`. */
export const hashToken = (token) => createHash('sha256').update(token).digest('hex');

export const generateToken = () => randomBytes(32).toString('hex');
