import { z } from 'zod';
import { PLAY_WINDOW_MS, getChallengeStatus } from '../../domain/challenges.js';
import { idSchema, timestampSchema } from '../../domain/fields.js';
import { Refusal } from '../../domain/refusal.js';
import { bookFreeCourt } from '../booking/bookFreeCourt.js';
import { requireArenaDocument } from '../core/documents.js';
import { assertSeasonOpen } from '../matches/assertSeasonOpen.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { readStandings } from '../standings/store.js';
import { updateChallenge } from './challengeDocuments.js';
import { recordMissedChallenge, resetMissedChallenges } from './missedChallenges.js';
import { assertChallengeStatus } from './openChallenges.js';

async function requireReceivedChallenge(context, challengeId) {
  const challenge = await requireArenaDocument(context, 'challenges', challengeId);
  if (challenge.challengedId !== context.userId) throw new Refusal('not-challenged-player');
  return challenge;
}

async function bookOfferedStart(context, challenge, start) {
  if (!challenge.offeredStarts.includes(start)) throw new Refusal('start-not-offered');
  const { courtId } = await bookFreeCourt(context, challenge, start);
  return { courtId, start };
}

export const acceptChallenge = {
  access: 'member',
  input: z.object({ challengeId: idSchema, start: timestampSchema.nullable().default(null) }),

  preload: (context, { challengeId }) =>
    Promise.all([requireReceivedChallenge(context, challengeId), readStandings(context)]),

  async run(context, { challengeId, start }, [challenge, standings]) {
    const { userId, now } = context;
    if (getChallengeStatus(challenge, now) === 'accepted') {
      const isStartBooked = Object.values(challenge.bookings).some((link) => link.start === start);
      if (start !== null && !isStartBooked) throw new Refusal('accepted-without-start');
      return;
    }
    assertChallengeStatus(context, challenge, 'pending');
    assertSeasonOpen(context, standings);

    const bookedSlot = start === null ? null : await bookOfferedStart(context, challenge, start);

    const playBy = now + PLAY_WINDOW_MS;
    updateChallenge(context, challenge, { status: 'accepted', acceptedAt: now, playBy });
    resetMissedChallenges(context, userId);
    enqueueNotification(context, {
      userId: challenge.challengerId,
      type: 'challenge-accepted',
      params: { challengeId, actorId: userId, deadline: playBy, ...bookedSlot },
    });
  },
};

export const declineChallenge = {
  access: 'member',
  input: z.object({ challengeId: idSchema }),

  async run(context, { challengeId }) {
    const challenge = await requireReceivedChallenge(context, challengeId);
    if (challenge.status === 'declined') return;
    assertChallengeStatus(context, challenge, 'pending');

    updateChallenge(context, challenge, { status: 'declined' });
    await recordMissedChallenge(context, challenge, context.now);
    enqueueNotification(context, {
      userId: challenge.challengerId,
      type: 'challenge-declined',
      params: { challengeId, actorId: context.userId },
    });
  },
};
