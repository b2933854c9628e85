import { useMemo, useState } from 'react';
import { useAccount, useMember } from '../../context/AccountContext.js';
import { isSuccessorRequired } from '../../functions/domain/memberships.js';
import { useSortedMembers } from './useMembers.js';

/**
 * Holds the last organizer's choice of successor, for a user with or without an arena.
 * `successorId` is null unless a successor is required and chosen. `isComplete` enables the command.
 */
export function useSuccession() {
  const { userId, memberQueries: queries } = useAccount();
  const standings = useMember()?.standings;
  const [selectedId, setSelectedId] = useState(null);

  const isRequired = Boolean(standings) && isSuccessorRequired(standings, userId);
  const members = useSortedMembers({ isEnabled: isRequired });
  const candidates = useMemo(() => members.filter((entry) => entry.userId !== userId), [members, userId]);
  const hasSuccessor = isRequired && candidates.some((entry) => entry.userId === selectedId);

  return {
    queries,
    isRequired,
    isComplete: queries.every(({ data }) => data !== undefined) && (!isRequired || hasSuccessor),
    candidates,
    successorId: hasSuccessor ? selectedId : null,
    selectSuccessor: setSelectedId,
  };
}
