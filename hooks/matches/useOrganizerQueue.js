import { useMember } from '../../context/AccountContext.js';
import { getArenaOpenChallengesSource, getMissedChallengesSource } from '../../firebase/challengeSources.js';
import { getDisputedMatchesSource } from '../../firebase/matchSources.js';
import { isChallengeOpen } from '../../functions/domain/challenges.js';
import { findEntry } from '../../functions/domain/standings.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useNow } from '../useNow.js';
import { usePagedQuery } from '../usePagedQuery.js';

/** The arena's disputed matches, oldest dispute first. `data` is null unless the user is an organizer. */
export function useDisputedMatches() {
  const { arenaId, isOrganizer } = useMember();
  const query = useLiveQuery(isOrganizer ? getDisputedMatchesSource(arenaId) : null);
  const data =
    query.data && [...query.data].sort((first, second) => first.dispute.openedAt - second.dispute.openedAt);
  return { ...query, data };
}

/** The entries, with `missedCount`, of players who hold up a ladder. `data` is null unless the user is an organizer. */
export function useUnresponsivePlayers() {
  const { arenaId, isOrganizer, standings } = useMember();
  const query = useLiveQuery(isOrganizer ? getMissedChallengesSource(arenaId) : null);
  const data =
    query.data &&
    query.data
      .map(({ id, count }) => ({ ...findEntry(standings, id), missedCount: count }))
      .filter(({ classPos }) => classPos);
  return { ...query, data };
}

export function useArenaOpenChallenges() {
  const { arenaId } = useMember();
  const now = useNow();
  const query = usePagedQuery(getArenaOpenChallengesSource(arenaId));
  return { ...query, data: query.data?.filter((challenge) => isChallengeOpen(challenge, now)) };
}
