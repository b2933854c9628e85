import { randomInt } from 'node:crypto';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';
import { Refusal } from '../../domain/refusal.js';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES, codeSchema, MAX_WRONG_TRY_COUNT } from '../../domain/signIn.js';
import { MINUTE_MS } from '../../domain/time.js';
import { runTransaction } from '../core/transaction.js';
import { asciiEmailSchema } from './asciiEmail.js';
import { resolveUserId } from './authUsers.js';
import { hashWithKey } from './hashes.js';
import { enforceAddressLimits, enforceNetworkLimit } from './rateLimits.js';

export const getEmailCodeRef = (context, email) =>
  context.db.collection('emailCodes').doc(hashWithKey(context, email));

const generateCode = () => String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');

async function sendCode({ mailer }, email, code) {
  const body = [
    `Your Upcourt sign-in code is ${code}.`,
    `It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn’t ask for it, ignore this e-mail.`,
  ].join('\n\n');
  try {
    await mailer.send(email, `${code} is your Upcourt code`, body);
  } catch (error) {
    // `error.message` can quote the recipient, so it stays out of the log.
    logger.error(`Sending a sign-in code failed: code=${error.code} responseCode=${error.responseCode}`);
    throw new Refusal('code-not-sent');
  }
}

// It never reads Auth, so neither its result nor its duration reveals whether an account exists.
export const issueEmailCode = {
  access: 'public',
  input: z.object({ email: asciiEmailSchema, requestId: z.uuid() }),
  async run(context, { email, requestId }) {
    const codeRef = getEmailCodeRef(context, email);
    const previousCode = (await codeRef.get()).data();
    if (previousCode?.requestId === requestId && previousCode.expiresAt > context.now) return null;
    await enforceNetworkLimit(context, context.headers);
    await enforceAddressLimits(context, email);

    // Sent before it is stored, so that a failed send leaves the previous code valid.
    const code = generateCode();
    await sendCode(context, email, code);
    await codeRef.set({
      requestId,
      codeHash: hashWithKey(context, email, code),
      wrongTryCount: 0,
      usedByAttemptHash: null,
      expiresAt: context.now + CODE_LIFETIME_MINUTES * MINUTE_MS,
    });
    return null;
  },
};

async function recordAttempt(context, { email, code, attemptId }) {
  // Parallel attempts deadlock on a read lock. A failed precondition reruns the transaction instead.
  const snapshot = await getEmailCodeRef(context, email).get();
  const updateCode = (fields) =>
    context.transaction.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
  const storedCode = snapshot.data();
  const attemptHash = hashWithKey(context, attemptId);

  if (!storedCode || storedCode.expiresAt <= context.now) throw new Refusal('code-expired');
  if (storedCode.usedByAttemptHash && storedCode.usedByAttemptHash !== attemptHash)
    throw new Refusal('code-expired');
  if (storedCode.wrongTryCount >= MAX_WRONG_TRY_COUNT) throw new Refusal('code-locked');

  if (storedCode.codeHash === hashWithKey(context, email, code)) {
    updateCode({ usedByAttemptHash: attemptHash });
    return { isCorrect: true };
  }
  const wrongTryCount = storedCode.wrongTryCount + 1;
  updateCode({ wrongTryCount });
  return { isCorrect: false, remainingTryCount: MAX_WRONG_TRY_COUNT - wrongTryCount };
}

/** A code is single-use. Only the `attemptId` that used it can repeat the call, after a lost reply. */
export const verifyEmailCode = {
  access: 'public',
  input: z.object({ email: asciiEmailSchema, code: codeSchema, attemptId: z.uuid() }),
  async run(context, input) {
    // A wrong code is refused after the commit, because throwing inside would roll its count back.
    const { isCorrect, remainingTryCount } = await runTransaction(context, (transactionContext) =>
      recordAttempt(transactionContext, input),
    );
    if (!isCorrect)
      throw new Refusal(remainingTryCount ? 'code-wrong' : 'code-locked', { remainingTryCount });

    const userId = await resolveUserId(context, input.email);
    return { customToken: await context.auth.createCustomToken(userId) };
  },
};
