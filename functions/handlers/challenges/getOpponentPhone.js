import { z } from 'zod';
import { idSchema } from '../../domain/fields.js';
import { getOpponentId } from '../../domain/matches.js';
import { Refusal } from '../../domain/refusal.js';
import { getUserRef, requireArenaDocument } from '../core/documents.js';
import { assertChallengeStatus } from './openChallenges.js';

// Reading the profile on each call means that switching `sharePhone` off leaves no copy behind.
export const getOpponentPhone = {
  access: 'member',
  input: z.object({ challengeId: idSchema }),

  async run(context, { challengeId }) {
    const challenge = await requireArenaDocument(context, 'challenges', challengeId);
    if (!challenge.playerIds.includes(context.userId)) throw new Refusal('not-match-player');
    assertChallengeStatus(context, challenge, 'accepted');

    const profile = await context.transaction.getDocument(
      getUserRef(context, getOpponentId(challenge, context.userId)),
    );
    return { phone: profile?.sharePhone ? profile.phone : null };
  },
};
