import { useAccount, useMember } from '../../context/AccountContext.js';
import { getFriendlyCheckSource } from '../../firebase/matchSources.js';
import { createChallengeMatch, createFriendlyMatch } from '../../functions/domain/matches.js';
import { getPostRefusal } from '../../functions/domain/postEligibility.js';
import { useLiveQuery } from '../useLiveQuery.js';
import { useNewId } from '../useNewId.js';
import { useNow } from '../useNow.js';
import { useChallenge } from './useChallenges.js';
import { useMatch } from './useMatches.js';

function resolveTarget({ challenge, storedMatch, friendly, userId }) {
  if (friendly) return { match: createFriendlyMatch({ ...friendly, senderId: userId }), input: { friendly } };
  if (challenge)
    return { match: storedMatch ?? createChallengeMatch(challenge), input: { challengeId: challenge.id } };
  return { match: storedMatch, input: { matchId: storedMatch?.id } };
}

/**
 * Loads the match that a result is entered for. `input` identifies it to the command,
 * and `refusal` is what the server would answer to a new result now, or null.
 */
export function useResultTarget({ challengeId, matchId, opponentId }) {
  const { arenaId, userId, standings, timezone } = useMember();
  const { membership } = useAccount();
  const now = useNow();
  const friendlyId = useNewId();
  const queries = [
    useChallenge(challengeId),
    useMatch(matchId ?? challengeId),
    useLiveQuery(opponentId ? getFriendlyCheckSource(arenaId, [userId, opponentId]) : null),
  ];
  const [challenge, storedMatch, pairMatches = []] = queries.map((query) => query.data);
  const friendly = opponentId && { id: friendlyId, opponentId };

  const { match, input } = resolveTarget({ challenge, storedMatch, friendly, userId });
  const refusal =
    match && getPostRefusal(match, { challenge, pairMatches, standings, membership, timezone, now });
  return { queries, match, challenge, input, refusal };
}
