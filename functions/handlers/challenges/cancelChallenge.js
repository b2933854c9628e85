import { z } from 'zod';
import { getChallengeStatus, isChallengeOpen } from '../../domain/challenges.js';
import { idSchema } from '../../domain/fields.js';
import { Refusal } from '../../domain/refusal.js';
import { requireArenaDocument } from '../core/documents.js';
import { assertChallengeStatus, cancelChallenges } from './openChallenges.js';

const input = z.object({ challengeId: idSchema });

export const withdrawChallenge = {
  access: 'member',
  input,

  async run(context, { challengeId }) {
    const challenge = await requireArenaDocument(context, 'challenges', challengeId);
    if (challenge.challengerId !== context.userId) throw new Refusal('not-challenger');
    if (getChallengeStatus(challenge, context.now) === 'cancelled') return;
    assertChallengeStatus(context, challenge, 'pending');
    cancelChallenges(context, [challenge], 'withdrawn');
  },
};

export const cancelChallenge = {
  access: 'organizer',
  input,

  async run(context, { challengeId }) {
    const challenge = await requireArenaDocument(context, 'challenges', challengeId);
    if (isChallengeOpen(challenge, context.now)) cancelChallenges(context, [challenge], 'organizer');
    else assertChallengeStatus(context, challenge, 'cancelled');
  },
};
