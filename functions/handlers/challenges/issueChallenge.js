import { z } from 'zod';
import { getChallengeEligibility } from '../../domain/challengeEligibility.js';
import {
  createChallenge,
  listChallenges,
  MAX_OFFERED_START_COUNT,
  PLAY_WINDOW_MS,
} from '../../domain/challenges.js';
import { idSchema, timestampSchema } from '../../domain/fields.js';
import { hasSameOrder } from '../../domain/lists.js';
import { Refusal } from '../../domain/refusal.js';
import { findSlot, getSlotRefusalReason } from '../../domain/slots.js';
import { toDocument } from '../core/documents.js';
import { enqueueNotification } from '../notifications/enqueueNotification.js';
import { readStandings } from '../standings/store.js';
import {
  getChallengeListRef,
  getChallengeRef,
  insertChallenge,
  trimChallengeList,
} from './challengeDocuments.js';

const offeredStartsSchema = z
  .array(timestampSchema)
  .max(MAX_OFFERED_START_COUNT, `Offer at most ${MAX_OFFERED_START_COUNT} times.`)
  .overwrite((starts) => [...new Set(starts)].sort((first, second) => first - second));

function assertBookableStarts({ arena, now }, starts) {
  for (const start of starts) {
    const slot = findSlot(arena, start);
    const reason = getSlotRefusalReason(slot, arena.timezone, now);
    if (reason) throw new Refusal(reason);
    if (slot.end > now + PLAY_WINDOW_MS) throw new Refusal('link-after-deadline');
  }
}

function assertSameChallenge(storedChallenge, { challengerId, challengedId, offeredStarts }) {
  if (storedChallenge.challengerId !== challengerId) throw new Refusal('not-challenger');
  if (
    storedChallenge.challengedId !== challengedId ||
    !hasSameOrder(storedChallenge.offeredStarts, offeredStarts)
  ) {
    throw new Refusal('challenge-already-sent');
  }
}

export const issueChallenge = {
  access: 'member',
  // The id becomes the match's id too. A UUID cannot equal the id of a fixture or a friendly.
  input: z.object({
    challengeId: z.uuid(),
    challengedId: idSchema,
    offeredStarts: offeredStartsSchema.default([]),
  }),

  preload: (context, { challengeId, challengedId }) =>
    Promise.all([
      readStandings(context),
      context.transaction.getDocument(getChallengeRef(context, challengeId)),
      context.transaction.getDocument(getChallengeListRef(context, context.userId)),
      // Read only for trimming. A lock would deadlock neighbours who challenge at the same time.
      getChallengeListRef(context, challengedId).get().then(toDocument),
    ]),

  async run(context, { challengeId, challengedId, offeredStarts }, preloaded) {
    const { arena, userId, now } = context;
    const [standings, storedChallenge, challengerList, challengedList] = preloaded;
    if (storedChallenge) {
      assertSameChallenge(storedChallenge, { challengerId: userId, challengedId, offeredStarts });
      return { challengeId };
    }

    const { target, reason } = getChallengeEligibility({
      standings,
      userId,
      challenges: listChallenges(challengerList),
      timezone: arena.timezone,
      now,
    });
    if (reason) throw new Refusal(reason);
    if (target.userId !== challengedId) throw new Refusal('not-challenge-target');
    assertBookableStarts(context, offeredStarts);

    const challenge = createChallenge(
      {
        seasonId: standings.season.id,
        classId: target.classId,
        challengerId: userId,
        challengedId,
        offeredStarts,
      },
      now,
    );
    trimChallengeList(context, challengerList);
    trimChallengeList(context, challengedList);
    insertChallenge(context, { ...challenge, id: challengeId });
    enqueueNotification(context, {
      userId: challengedId,
      type: 'challenge-received',
      params: { challengeId, actorId: userId, deadline: challenge.respondBy },
    });
    return { challengeId };
  },
};
