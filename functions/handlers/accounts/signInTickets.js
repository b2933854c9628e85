import { z } from 'zod';
import { Refusal } from '../../domain/refusal.js';
import { MINUTE_MS } from '../../domain/time.js';
import { ignoreMissingUser, resolveUserId } from './authUsers.js';
import { hashToken } from './hashes.js';
import { consumeToken, issueToken, tokenSchema } from './singleUseTokens.js';

const TICKET_LIFETIME_MS = 2 * MINUTE_MS;

/** `fields` is `{ providerId, subject, email, idToken, rawNonce, verifierHash }`. */
export const issueTicket = (context, fields) =>
  issueToken(context, 'signInTickets', { ...fields, expiresAt: context.now + TICKET_LIFETIME_MS });

// Firebase links a Google identity to an existing account by itself only for @gmail.com addresses.
async function linkIdentity(context, { providerId, subject, email }) {
  const linkedUser = await ignoreMissingUser(context.auth.getUserByProviderUid(providerId, subject));
  if (linkedUser) return;
  const userId = await resolveUserId(context, email);
  await context.auth.updateUser(userId, { providerToLink: { providerId, uid: subject, email } });
}

/** Another app can register the URL scheme and read `ticket`, but only the initiating app has `verifier`. */
export const redeemTicket = {
  access: 'public',
  input: z.object({ ticket: tokenSchema, verifier: tokenSchema }),
  async run(context, { ticket, verifier }) {
    const storedTicket = await consumeToken(context, 'signInTickets', ticket);
    const isValid =
      storedTicket?.verifierHash === hashToken(verifier) && storedTicket.expiresAt > context.now;
    if (!isValid) throw new Refusal('provider-sign-in-failed');

    await linkIdentity(context, storedTicket);
    const { providerId, idToken, rawNonce } = storedTicket;
    return { providerId, idToken, rawNonce };
  },
};
