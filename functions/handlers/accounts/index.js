import { deleteAccount } from './deleteAccount.js';
import { deleteExpiredDocuments } from './deleteExpiredDocuments.js';
import { issueEmailCode, verifyEmailCode } from './emailCodes.js';
import { redeemTicket } from './signInTickets.js';
import { socialSignIn } from './socialSignIn.js';
import { syncDisplayName } from './syncDisplayName.js';

export const accountsHandlers = {
  commands: {
    issueEmailCode,
    deleteAccount,
    'signIn.verifyEmailCode': verifyEmailCode,
    'signIn.redeemTicket': redeemTicket,
  },
  jobs: { deleteExpiredDocuments },
  triggers: { syncDisplayName },
  endpoints: { socialSignIn },
};
