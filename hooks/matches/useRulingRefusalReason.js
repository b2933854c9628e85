import { useMember } from '../../context/AccountContext.js';
import { getRulingRefusalReason } from '../../functions/domain/matches.js';
import { useTournament } from '../tournaments/useTournaments.js';

/** Returns why the user, an organizer, cannot rule on `match`, or null if they can. */
export function useRulingRefusalReason(match) {
  const { userId, standings } = useMember();
  const { data: tournament } = useTournament(match.tournamentId);
  if (tournament?.fixtures.every(({ matchId }) => matchId !== match.id)) return 'fixture-replaced';
  return getRulingRefusalReason(match, userId, standings);
}
