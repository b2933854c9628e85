import { getCountedResult, toStandingsResult } from '../../domain/matches.js';
import { applyResult, findResultClassId } from '../../domain/standingsDraft/results.js';
import { reviseResult } from '../standings/store.js';
import { getDisputedMatchRef, saveMatch, updateMatchEffects } from './matchDocuments.js';
import { updateOpponentRecords } from './opponentRecords.js';

function saveResult(context, previousMatch, match) {
  saveMatch(context, match);
  updateOpponentRecords(context, previousMatch, match);
  return match;
}

/** Gives `previousMatch` its first result, and adds that to `draft`. Returns the saved match. */
export function recordResult(context, draft, previousMatch, changes) {
  const match = { ...previousMatch, ...changes, seasonId: draft.standings.season.id };
  const result = toStandingsResult(match);
  const ladderClassId = findResultClassId(draft.standings, result);
  return saveResult(context, previousMatch, { ...match, ladderClassId, effects: applyResult(draft, result) });
}

/** Records a walkover against a player who left the arena. Nobody can dispute it, so it is confirmed at once. */
export const recordForfeit = (context, draft, fixtureMatch, winnerId) =>
  recordResult(context, draft, fixtureMatch, {
    status: 'confirmed',
    walkover: true,
    winnerId,
    postedAt: context.now,
  });

/** Changes a recorded result, and replaces or removes it in `draft`. Returns the saved match. */
export async function recordRevision(context, draft, previousMatch, changes) {
  const match = { ...previousMatch, ...changes };
  const { effects, changedMatches } = await reviseResult(context, draft, match, getCountedResult(match));
  for (const changedMatch of changedMatches) updateMatchEffects(context, changedMatch);
  if (previousMatch.status === 'disputed') context.transaction.delete(getDisputedMatchRef(context, match.id));
  return saveResult(context, previousMatch, { ...match, effects });
}
