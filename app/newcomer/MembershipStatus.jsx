import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../components/ListRow.jsx';
import { Notice } from '../../components/Notice.jsx';
import { useAccount } from '../../context/AccountContext.js';
import { useArena } from '../../hooks/arenas/useArenas.js';

// An end that the user chose needs no explanation.
const END_MESSAGES = {
  rejected: (arenaName) => `Your request to join ${arenaName} wasn’t approved.`,
  removed: (arenaName) => `An organizer removed you from ${arenaName}.`,
  'arena-closed': () => 'The arena you asked to join has closed.',
};

/** Explains why the user has no arena, if someone else ended their request or membership. */
export function MembershipEndNotice() {
  const { membership } = useAccount();
  const formatMessage = END_MESSAGES[membership?.endReason];
  const arena = useArena(formatMessage && membership.arenaId).data;
  if (!formatMessage || arena === undefined) return null;
  return <Notice message={formatMessage(arena?.name ?? 'the arena')} />;
}

export function PendingRequestRow() {
  const navigation = useNavigation();
  const { membership } = useAccount();
  const arena = useArena(membership?.status === 'pending' && membership.arenaId).data;
  if (!arena) return null;
  return (
    <ListRow
      icon="hourglass"
      stripe="yellow"
      title="Waiting for approval"
      subtitle={arena.name}
      onPress={() => navigation.navigate('ArenaDetail', { arenaId: arena.id })}
    />
  );
}
