import { issueEmailCode, verifyEmailCode } from './emailCodes.js';
import { redeemTicket } from './signInTickets.js';
import { socialSignIn } from './socialSignIn.js';

export const accountsHandlers = {
  commands: {
    issueEmailCode,
    'signIn.verifyEmailCode': verifyEmailCode,
    'signIn.redeemTicket': redeemTicket,
  },
  endpoints: { socialSignIn },
};
