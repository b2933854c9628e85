import { useMember } from '../../context/AccountContext.js';
import {
  getLastMatchSource,
  getMatchHistorySource,
  getMatchSource,
  getOpenMatchesSource,
  getOpponentRecordSource,
  getOpponentRecordsSource,
  getPairMatchesSource,
} from '../../firebase/matchSources.js';
import { getMatchStatus, getRequiredAction } from '../../functions/domain/matches.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useNow } from '../useNow.js';
import { usePagedQuery } from '../usePagedQuery.js';

const EMPTY_RECORD = { wins: 0, losses: 0 };

export function useMatch(matchId) {
  const { arenaId } = useMember();
  return useLiveQuery(matchId ? getMatchSource(arenaId, matchId) : null);
}

/**
 * The user's matches that are not final. Each has `requiredAction`: 'report', 'review', 'agree',
 * or null while it waits for the opponent or an organizer.
 */
export function useOpenMatches() {
  const { arenaId, userId } = useMember();
  const now = useNow();
  const query = useLiveQuery(getOpenMatchesSource(arenaId, userId), { isPinned: true });
  const data = query.data
    ?.filter((match) => getMatchStatus(match, now) === match.status)
    .map((match) => ({ ...match, requiredAction: getRequiredAction(match, userId, now) }));
  return { ...query, data };
}

/** The user's latest counted match, or null. */
export function useLastMatch() {
  const { arenaId, userId } = useMember();
  const query = useLiveQuery(getLastMatchSource(arenaId, userId), { isPinned: true });
  return { ...query, data: query.data && (query.data[0] ?? null) };
}

export function useMatchHistory(playerId) {
  const { arenaId, userId } = useMember();
  return usePagedQuery(getMatchHistorySource(arenaId, playerId), { isPinned: playerId === userId });
}

/** The `{ wins, losses }` of `playerId` against `opponentId`, over all seasons. `opponentId` can be null. */
export function useHeadToHead(playerId, opponentId) {
  const { arenaId } = useMember();
  const query = useLiveQuery(opponentId ? getOpponentRecordSource(arenaId, playerId, opponentId) : null);
  return { ...query, data: query.data === null ? EMPTY_RECORD : query.data };
}

/** The last five counted matches between the two players, newest first. */
export function useHeadToHeadMatches(playerId, opponentId) {
  const { arenaId } = useMember();
  return useLiveQuery(opponentId ? getPairMatchesSource(arenaId, [playerId, opponentId]) : null);
}

/** The user's `{ opponentId, wins, losses }` records, most played first. */
export function useOpponentRecords() {
  const { arenaId, userId } = useMember();
  return usePagedQuery(getOpponentRecordsSource(arenaId, userId));
}
