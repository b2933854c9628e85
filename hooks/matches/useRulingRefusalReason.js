import { useMember } from '../../context/AccountContext.js';
import { getOrganizersSource } from '../../firebase/arenaSources.js';
import { getRulingRefusalReason } from '../../functions/domain/matches.js';
import { useLiveQuery } from '../useLiveQuery.js';

/** Returns why the user, an organizer, cannot rule on `match`: null if they can, undefined while that loads. */
export function useRulingRefusalReason(match) {
  const { arenaId, userId, standings } = useMember();
  const { data: organizers } = useLiveQuery(
    match.playerIds.includes(userId) ? getOrganizersSource(arenaId) : null,
  );
  if (organizers === undefined) return undefined;
  const organizerIds = organizers?.map(({ id }) => id) ?? [];
  return getRulingRefusalReason(match, { userId, organizerIds, season: standings.season });
}
