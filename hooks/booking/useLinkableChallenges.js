import { useMember } from '../../context/AccountContext.js';
import { getLinkRefusalReason } from '../../functions/domain/bookingLinks.js';
import { useOpenChallenges } from '../matches/useChallenges.js';
import { useNow } from '../useNow.js';

/** Returns the user's open challenges that `slot`, a cell or a booking, is linked to or can be linked to. */
export function useLinkableChallenges(slot) {
  const { userId } = useMember();
  const now = useNow();
  const { data: challenges = [] } = useOpenChallenges();
  return challenges.filter(
    (challenge) =>
      challenge.id === slot.challengeId || !getLinkRefusalReason({ challenge, userId, slot }, now),
  );
}
