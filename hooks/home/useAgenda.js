import { useMember } from '../../context/AccountContext.js';
import { buildAgenda } from '../../utils/agenda.js';
import { useOpenChallenges } from '../matches/useChallenges.js';
import { useOpenMatches } from '../matches/useMatches.js';
import { useFixtureLabels } from '../tournaments/useTournaments.js';
import { useNow } from '../useNow.js';

/** Returns the user's agenda `items`, which are complete once `queries` have loaded. */
export function useAgenda() {
  const member = useMember();
  const getFixtureLabel = useFixtureLabels();
  const now = useNow();
  const queries = [useOpenChallenges(), useOpenMatches()];
  const [challenges = [], matches = []] = queries.map((query) => query.data);
  return { items: buildAgenda({ challenges, matches, member, getFixtureLabel, now }), queries };
}
