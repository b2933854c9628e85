import { useMember } from '../../context/AccountContext.js';
import { findClass } from '../../functions/domain/standings.js';
import { MATCH_TYPE_LABELS } from '../../utils/matchLabels.js';
import { formatFixtureLabel } from '../../utils/tournamentLabels.js';
import { useTournament } from '../tournaments/useTournaments.js';

/** Returns 'Spring Open · Final', 'Friendly', 'Challenge' or, given its `challenge`, 'Challenge · Class B'. */
export function useMatchLabel(match, challenge) {
  const { standings } = useMember();
  const { data: tournament } = useTournament(match?.tournamentId);
  if (!match) return null;
  if (match.type === 'tournament') return formatFixtureLabel(tournament, match);
  return [MATCH_TYPE_LABELS[match.type], findClass(standings, challenge?.classId)?.name]
    .filter(Boolean)
    .join(' · ');
}
