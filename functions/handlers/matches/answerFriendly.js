import { z } from 'zod';
import { idSchema } from '../../domain/fields.js';
import { getMatchStatus, RESULT_STATUSES } from '../../domain/matches.js';
import { Refusal } from '../../domain/refusal.js';
import { requireArenaDocument } from '../core/documents.js';
import { loadStandingsDraft, saveStandingsDraft } from '../standings/store.js';
import { assertSeasonOpen } from './assertSeasonOpen.js';
import { saveMatch } from './matchDocuments.js';
import { notifyAboutMatch } from './notifyAboutMatch.js';
import { recordResult } from './recordResult.js';

const input = z.object({ matchId: idSchema });

async function requireReceivedFriendly(context, matchId) {
  const match = await requireArenaDocument(context, 'matches', matchId);
  if (match.type !== 'friendly' || match.playerBId !== context.userId)
    throw new Refusal('not-friendly-opponent');
  return match;
}

function assertProposed({ now }, match) {
  const status = getMatchStatus(match, now);
  if (status !== 'proposed') throw new Refusal(status === 'expired' ? 'friendly-expired' : 'friendly-closed');
}

export const agreeToFriendly = {
  access: 'member',
  input,

  async run(context, { matchId }) {
    const match = await requireReceivedFriendly(context, matchId);
    if (RESULT_STATUSES.includes(match.status)) return;
    assertProposed(context, match);

    const draft = await loadStandingsDraft(context);
    assertSeasonOpen(context, draft.standings);
    recordResult(context, draft, match, { status: 'confirmed' });
    saveStandingsDraft(context, draft);
    notifyAboutMatch(context, match, { type: 'friendly-agreed' });
  },
};

export const declineFriendly = {
  access: 'member',
  input,

  async run(context, { matchId }) {
    const match = await requireReceivedFriendly(context, matchId);
    if (match.status === 'declined') return;
    assertProposed(context, match);
    saveMatch(context, { ...match, status: 'declined' });
    notifyAboutMatch(context, match, { type: 'friendly-declined' });
  },
};

export const withdrawFriendly = {
  access: 'member',
  input,

  async run(context, { matchId }) {
    const match = await requireArenaDocument(context, 'matches', matchId);
    if (match.postedBy !== context.userId) throw new Refusal('not-friendly-sender');
    if (match.status === 'cancelled') return;
    assertProposed(context, match);
    saveMatch(context, { ...match, status: 'cancelled' });
  },
};
