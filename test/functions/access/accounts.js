import { randomUUID } from 'node:crypto';
import { generateToken, hashToken } from '../../../functions/handlers/accounts/hashes.js';
import { issueTicket } from '../../../functions/handlers/accounts/signInTickets.js';
import { createEmail, requestCode } from '../accounts/signInFixtures.js';

export const accessRows = [
  {
    command: 'issueEmailCode',
    access: 'public',
    prepare: () => ({ userId: null, data: { email: createEmail(), requestId: randomUUID() } }),
  },
  {
    command: 'signIn.verifyEmailCode',
    access: 'public',
    async prepare(club, backend) {
      const email = createEmail();
      return {
        userId: null,
        data: { email, code: await requestCode(backend, email), attemptId: randomUUID() },
      };
    },
  },
  {
    command: 'signIn.redeemTicket',
    access: 'public',
    repeatRefusal: 'provider-sign-in-failed',
    async prepare(club, backend) {
      const verifier = generateToken();
      const ticket = await issueTicket(backend.createContext(), {
        providerId: 'apple.com',
        subject: randomUUID(),
        email: createEmail(),
        verifierHash: hashToken(verifier),
      });
      return { userId: null, data: { ticket, verifier } };
    },
  },
  {
    command: 'deleteAccount',
    access: 'token',
    prepare: (club) => ({ userId: club.organizerId, data: { successorId: club.playerIds[0] } }),
  },
];
