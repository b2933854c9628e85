import { FieldValue } from 'firebase-admin/firestore';
import { Refusal } from '../../domain/refusal.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../domain/time.js';
import { getCallerNetwork } from './callerNetwork.js';
import { hashWithKey } from './hashes.js';

// A club of 200 on one Wi-Fi can all sign in within the hour, and half of them twice.
export const NETWORK_LIMIT = { maxCount: 300, windowMs: HOUR_MS, reason: 'network-rate-limited' };

// The daily limit bounds an attacker to 100 guesses a day at one address.
const ADDRESS_LIMITS = [
  { maxCount: 5, windowMs: 15 * MINUTE_MS, reason: 'address-rate-limited' },
  { maxCount: 20, windowMs: DAY_MS, reason: 'address-rate-limited' },
];

// Incrementing before reading takes no lock, and a parallel request can only raise the count that is read.
async function enforceLimit(context, { maxCount, windowMs, reason }, subject) {
  const windowEnd = (Math.floor(context.now / windowMs) + 1) * windowMs;
  const counterId = hashWithKey(context, reason, windowMs, windowEnd, subject);
  const counterRef = context.db.collection('rateLimits').doc(counterId);

  await counterRef.set({ count: FieldValue.increment(1), expiresAt: windowEnd }, { merge: true });
  const counter = await counterRef.get();
  if (counter.get('count') > maxCount) throw new Refusal(reason, { retryAfterMs: windowEnd - context.now });
}

export const enforceNetworkLimit = (context, headers) =>
  enforceLimit(context, NETWORK_LIMIT, getCallerNetwork(headers));

export async function enforceAddressLimits(context, email) {
  for (const limit of ADDRESS_LIMITS) await enforceLimit(context, limit, email);
}
