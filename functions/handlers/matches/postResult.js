import { z } from 'zod';
import { idSchema } from '../../domain/fields.js';
import { REVIEW_WINDOW_MS } from '../../domain/matches.js';
import { hasSameOutcome, outcomeSchema, resolveOutcome } from '../../domain/outcome.js';
import { getPostRefusal } from '../../domain/postEligibility.js';
import { updateChallenge } from '../challenges/challengeDocuments.js';
import { loadStandingsDraft } from '../standings/store.js';
import { saveMatch } from './matchDocuments.js';
import { notifyAboutMatch } from './notifyAboutMatch.js';
import { readPostTarget } from './readPostTarget.js';
import { recordResult } from './recordResult.js';
import { saveStandingsAndBracket } from './saveStandingsAndBracket.js';

const input = outcomeSchema
  .extend({
    challengeId: idSchema.nullish(),
    matchId: idSchema.nullish(),
    friendly: z.object({ id: z.uuid(), opponentId: idSchema }).nullish(),
  })
  .refine(
    ({ challengeId, matchId, friendly }) => [challengeId, matchId, friendly].filter(Boolean).length === 1,
    'Choose the match that this result is for.',
  );

function proposeFriendly(context, draft, match, postFields) {
  const agreeBy = context.now + REVIEW_WINDOW_MS;
  saveMatch(context, {
    ...match,
    ...postFields,
    status: 'proposed',
    seasonId: draft.standings.season.id,
    agreeBy,
  });
  notifyAboutMatch(context, match, { type: 'friendly-proposed', params: { deadline: agreeBy } });
}

async function postMatch(context, draft, match, postFields) {
  const disputeBy = context.now + REVIEW_WINDOW_MS;
  const reviewerIds = match.playerIds.filter((playerId) => playerId !== context.userId);
  const postedMatch = recordResult(context, draft, match, {
    ...postFields,
    status: 'posted',
    disputeBy,
    reviewerIds,
  });
  await saveStandingsAndBracket(context, draft, postedMatch);
  notifyAboutMatch(context, match, { type: 'result-posted', params: { deadline: disputeBy } });
}

/** Posts the result of a challenge (`challengeId`) or a fixture (`matchId`), or proposes a `friendly`. */
export const postResult = {
  access: 'member',
  input,

  preload: (context, target) => Promise.all([readPostTarget(context, target), loadStandingsDraft(context)]),

  async run(
    context,
    { challengeId, matchId, friendly, ...outcome },
    [{ match, challenge, pairMatches }, draft],
  ) {
    const { userId, membership, arena, now } = context;
    const { standings } = draft;

    const refusal = getPostRefusal(match, {
      challenge,
      pairMatches,
      standings,
      membership,
      timezone: arena.timezone,
      now,
    });
    if (refusal?.reason === 'result-exists' && hasSameOutcome(match, outcome)) return { matchId: match.id };
    if (refusal) throw refusal;

    const postFields = { ...resolveOutcome(match, outcome, standings), postedBy: userId, postedAt: now };
    if (friendly) proposeFriendly(context, draft, match, postFields);
    else await postMatch(context, draft, match, postFields);
    if (challenge) updateChallenge(context, challenge, { status: 'played', matchId: match.id });
    return { matchId: match.id };
  },
};
