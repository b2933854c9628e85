import { applyMatchToBracket } from '../../domain/bracket.js';
import { requireTournament, saveBracket } from './tournamentDocuments.js';

/** Updates the bracket for the new state of the tournament match `match`, which the caller saves. */
export async function advanceBracket(context, match) {
  const tournament = await requireTournament(context, match.tournamentId);
  saveBracket(context, tournament, applyMatchToBracket(tournament, match));
}
