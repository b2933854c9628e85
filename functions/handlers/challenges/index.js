import { acceptChallenge, declineChallenge } from './answerChallenge.js';
import { cancelChallenge, withdrawChallenge } from './cancelChallenge.js';
import { expireChallenges } from './expireChallenges.js';
import { getOpponentPhone } from './getOpponentPhone.js';
import { issueChallenge } from './issueChallenge.js';

export const challengesHandlers = {
  commands: {
    'challenges.issue': issueChallenge,
    'challenges.accept': acceptChallenge,
    'challenges.decline': declineChallenge,
    'challenges.withdraw': withdrawChallenge,
    'challenges.cancel': cancelChallenge,
    'challenges.getOpponentPhone': getOpponentPhone,
  },
  jobs: { expireChallenges },
};
