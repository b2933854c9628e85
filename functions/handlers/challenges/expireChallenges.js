import { CHALLENGE_DEADLINES } from '../../domain/challenges.js';
import { storePassedDeadlines } from '../matches/storePassedDeadlines.js';
import { recordMissedChallenge } from './missedChallenges.js';

async function countExpiredChallenge(context, { status, challengedId, respondBy }) {
  if (status === 'expired') await recordMissedChallenge(context, challengedId, respondBy);
}

export const expireChallenges = {
  schedule: 'every 5 minutes',
  run: (context) =>
    storePassedDeadlines(context, {
      collectionName: 'challenges',
      deadlines: CHALLENGE_DEADLINES,
      onStatusChange: countExpiredChallenge,
    }),
};
