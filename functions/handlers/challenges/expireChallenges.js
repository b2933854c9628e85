import { CHALLENGE_DEADLINES } from '../../domain/challenges.js';
import { getArenaRef } from '../core/documents.js';
import { storePassedDeadlines } from '../matches/storePassedDeadlines.js';
import { updateChallenge } from './challengeDocuments.js';
import { recordMissedChallenge } from './missedChallenges.js';

async function saveStatus(context, challenge, status) {
  updateChallenge(context, challenge, { status });
  if (status !== 'expired') return;
  const arena = await context.transaction.getDocument(getArenaRef(context, context.arena.id));
  await recordMissedChallenge({ ...context, arena }, challenge, challenge.respondBy);
}

export const expireChallenges = {
  schedule: 'every 5 minutes',
  run: (context) =>
    storePassedDeadlines(context, {
      collectionName: 'challenges',
      deadlines: CHALLENGE_DEADLINES,
      saveStatus,
    }),
};
