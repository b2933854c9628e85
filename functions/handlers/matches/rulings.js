import { z } from 'zod';
import { idSchema } from '../../domain/fields.js';
import { getRulingRefusalReason } from '../../domain/matches.js';
import { hasSameOutcome, outcomeSchema, resolveOutcome } from '../../domain/outcome.js';
import { Refusal } from '../../domain/refusal.js';
import { requireArenaDocument } from '../core/documents.js';
import { loadStandingsDraft } from '../standings/store.js';
import { notifyAboutMatch } from './notifyAboutMatch.js';
import { recordRevision } from './recordResult.js';
import { saveStandingsAndBracket } from './saveStandingsAndBracket.js';

/** Refuses unless the calling organizer may rule on `match`. Returns the standings draft. */
async function authorizeRuling(context, match) {
  const draft = await loadStandingsDraft(context);
  const reason = getRulingRefusalReason(match, context.userId, draft.standings);
  if (reason) throw new Refusal(reason);
  return draft;
}

/** `decision` is 'confirmed', 'corrected' or 'voided'. */
async function applyRuling(context, draft, match, { decision, changes }) {
  const ruledMatch = await recordRevision(context, draft, match, {
    ...changes,
    reviewerIds: [],
    ruling: { decision, organizerId: context.userId, decidedAt: context.now },
  });
  await saveStandingsAndBracket(context, draft, ruledMatch);
  notifyAboutMatch(context, match, { type: 'dispute-settled', params: { outcome: decision } });
}

export async function confirmDisputedMatch(context, match) {
  const draft = await authorizeRuling(context, match);
  await applyRuling(context, draft, match, { decision: 'confirmed', changes: { status: 'confirmed' } });
}

export const correctMatch = {
  access: 'organizer',
  input: outcomeSchema.extend({ matchId: idSchema }),

  async run(context, { matchId, ...outcome }) {
    const match = await requireArenaDocument(context, 'matches', matchId);
    const isUnchanged = hasSameOutcome(match, outcome);
    if (match.status === 'confirmed' && isUnchanged) return { matchId };

    const draft = await authorizeRuling(context, match);
    await applyRuling(context, draft, match, {
      decision: isUnchanged ? 'confirmed' : 'corrected',
      changes: { ...resolveOutcome(match, outcome, draft.standings), status: 'confirmed' },
    });
    return { matchId };
  },
};

export const voidMatch = {
  access: 'organizer',
  input: z.object({ matchId: idSchema }),

  async run(context, { matchId }) {
    const match = await requireArenaDocument(context, 'matches', matchId);
    if (match.status === 'void') return;

    const draft = await authorizeRuling(context, match);
    await applyRuling(context, draft, match, { decision: 'voided', changes: { status: 'void' } });
  },
};
