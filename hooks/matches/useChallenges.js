import { useMember } from '../../context/AccountContext.js';
import { getChallengeListSource, getChallengeSource } from '../../firebase/challengeSources.js';
import { sendCommand } from '../../firebase/commands.js';
import { getChallengeEligibility } from '../../functions/domain/challengeEligibility.js';
import {
  getChallengeDeadline,
  getChallengeStatus,
  isChallengeOpen,
  listChallenges,
} from '../../functions/domain/challenges.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useNow } from '../useNow.js';
import { useServerQuery } from '../useServerQuery.js';

const compareByDeadline = (first, second) => getChallengeDeadline(first) - getChallengeDeadline(second);

function useOwnChallenges() {
  const { arenaId, userId } = useMember();
  const query = useLiveQuery(getChallengeListSource(arenaId, userId), { isPinned: true });
  return query.data === undefined ? query : { ...query, data: listChallenges(query.data) };
}

/** A challenge in the user's own list needs no further read, so it also opens offline. */
export function useChallenge(challengeId) {
  const { arenaId } = useMember();
  const ownQuery = useOwnChallenges();
  const ownChallenge = ownQuery.data?.find(({ id }) => id === challengeId);
  const query = useLiveQuery(challengeId && !ownChallenge ? getChallengeSource(arenaId, challengeId) : null);
  return ownChallenge ? { ...ownQuery, data: ownChallenge } : query;
}

/** The user's pending and accepted challenges, earliest deadline first. */
export function useOpenChallenges() {
  const now = useNow();
  const query = useOwnChallenges();
  return {
    ...query,
    data: query.data?.filter((challenge) => isChallengeOpen(challenge, now)).sort(compareByDeadline),
  };
}

/** The user's latest challenges that are no longer open, newest first. */
export function useRecentChallenges() {
  const now = useNow();
  const query = useOwnChallenges();
  return { ...query, data: query.data?.filter((challenge) => !isChallengeOpen(challenge, now)) };
}

/** `data` is the result of `getChallengeEligibility` for the user. */
export function useChallengeEligibility() {
  const { standings, userId, timezone } = useMember();
  const now = useNow();
  const query = useOpenChallenges();
  const challenges = query.data;
  return {
    ...query,
    data: challenges && getChallengeEligibility({ standings, userId, challenges, timezone, now }),
  };
}

/** Returns the phone number that the user's opponent in `challenge` shares, or null. It is never persisted. */
export function useOpponentPhone(challenge) {
  const { arenaId, userId } = useMember();
  const now = useNow();
  const isAvailable =
    challenge.playerIds.includes(userId) && getChallengeStatus(challenge, now) === 'accepted';
  const query = useServerQuery(
    ['opponentPhone', challenge.id],
    (firebase) =>
      sendCommand(firebase, 'challenges.getOpponentPhone', { arenaId, challengeId: challenge.id }),
    {
      enabled: isAvailable,
      gcTime: 0,
      // A write refetches every other query, and the server refuses this one once the result is posted.
      staleTime: ({ state }) => (state.data ? 'static' : 0),
      meta: { isTransient: true },
    },
  );
  return isAvailable ? (query.data?.phone ?? null) : null;
}
