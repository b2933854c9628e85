import { useMember } from '../../context/AccountContext.js';
import { getOrganizersSource } from '../../firebase/arenaSources.js';
import { getRulingRefusalReason } from '../../functions/domain/matches.js';
import { useTournament } from '../tournaments/useTournaments.js';
import { useLiveQuery } from '../useLiveQuery.js';

/** Returns why the user, an organizer, cannot rule on `match`: null if they can, undefined while that loads. */
export function useRulingRefusalReason(match) {
  const { arenaId, userId, standings } = useMember();
  const { data: organizers } = useLiveQuery(
    match.playerIds.includes(userId) ? getOrganizersSource(arenaId) : null,
  );
  const { data: tournament } = useTournament(match.tournamentId);
  if (organizers === undefined) return undefined;
  if (tournament?.fixtures.every(({ matchId }) => matchId !== match.id)) return 'fixture-replaced';
  const organizerIds = organizers?.map(({ id }) => id) ?? [];
  return getRulingRefusalReason(match, { userId, organizerIds, season: standings.season });
}
