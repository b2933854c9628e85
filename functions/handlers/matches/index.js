import { agreeToFriendly, declineFriendly, withdrawFriendly } from './answerFriendly.js';
import { confirmMatches } from './confirmMatches.js';
import { postResult } from './postResult.js';
import { confirmMatch, disputeMatch } from './reviewMatch.js';
import { correctMatch, voidMatch } from './rulings.js';

export const matchesHandlers = {
  commands: {
    postResult,
    disputeMatch,
    confirmMatch,
    'matches.agreeToFriendly': agreeToFriendly,
    'matches.declineFriendly': declineFriendly,
    'matches.withdrawFriendly': withdrawFriendly,
    'matches.correct': correctMatch,
    'matches.void': voidMatch,
  },
  jobs: { confirmMatches },
};
