import { z } from 'zod';
import { idSchema } from '../../domain/fields.js';
import { disputeSchema, getMatchStatus, getReviewRefusalReason } from '../../domain/matches.js';
import { Refusal } from '../../domain/refusal.js';
import { requireArenaDocument } from '../core/documents.js';
import { loadStandingsDraft } from '../standings/store.js';
import { saveMatch } from './matchDocuments.js';
import { notifyAboutMatch } from './notifyAboutMatch.js';
import { recordRevision } from './recordResult.js';
import { saveStandingsAndBracket } from './saveStandingsAndBracket.js';
import { confirmDisputedMatch } from './rulings.js';

/** A player confirms a posted result early, or an organizer confirms a disputed one. */
export const confirmMatch = {
  access: 'member',
  input: z.object({ matchId: idSchema }),

  async run(context, { matchId }) {
    const { userId, membership, now } = context;
    const match = await requireArenaDocument(context, 'matches', matchId);
    if (getMatchStatus(match, now) === 'confirmed') return;
    if (match.status === 'disputed' && membership.role === 'organizer') {
      await confirmDisputedMatch(context, match);
      return;
    }

    const reason = getReviewRefusalReason(match, userId, now);
    if (reason === 'already-reviewed') return;
    if (reason) throw new Refusal(reason);

    const reviewerIds = match.reviewerIds.filter((reviewerId) => reviewerId !== userId);
    saveMatch(context, { ...match, reviewerIds, status: reviewerIds.length === 0 ? 'confirmed' : 'posted' });
  },
};

export const disputeMatch = {
  access: 'member',
  input: disputeSchema.extend({ matchId: idSchema }),

  async run(context, { matchId, reason }) {
    const { userId, now } = context;
    const match = await requireArenaDocument(context, 'matches', matchId);
    if (match.status === 'disputed' && match.dispute.userId === userId) {
      // The player may have edited `reason` after a lost reply.
      saveMatch(context, { ...match, dispute: { ...match.dispute, reason } });
      return;
    }
    const refusalReason = getReviewRefusalReason(match, userId, now);
    if (refusalReason) throw new Refusal(refusalReason);

    const draft = await loadStandingsDraft(context);
    const disputedMatch = await recordRevision(context, draft, match, {
      status: 'disputed',
      reviewerIds: [],
      dispute: { userId, reason, openedAt: now },
    });
    await saveStandingsAndBracket(context, draft, disputedMatch);
    notifyAboutMatch(context, match, {
      type: 'dispute-opened',
      userIds: [...match.playerIds, ...draft.standings.organizerIds],
    });
  },
};
