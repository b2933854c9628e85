import { useNavigation } from '@react-navigation/native';
import { ListRow } from '../../../components/ListRow.jsx';
import { Section } from '../../../components/Section.jsx';
import { useAccount, useMember } from '../../../context/AccountContext.js';
import { findEntry } from '../../../functions/domain/standings.js';
import { formatAway } from '../../../utils/standingsLabels.js';

function listMemberLinks({ userId, arenaId, arena, standings, isOrganizer }) {
  const { classId, away } = findEntry(standings, userId);
  return [
    {
      icon: 'location',
      title: arena.name,
      subtitle: 'Address, hours and courts',
      route: ['ArenaDetail', { arenaId }],
    },
    isOrganizer && {
      icon: 'construct',
      title: 'Organizer console',
      subtitle: 'Members, courts and seasons',
      route: ['OrganizerConsole'],
    },
    (classId || away) && {
      icon: 'airplane',
      title: away ? formatAway(away) : 'Go away for a while',
      subtitle: away ? 'Come back to the ladder' : 'Pause challenges and keep your points',
      route: ['Away', { userId }],
    },
    { icon: 'search', title: 'Find arenas', subtitle: 'Other places to play', route: ['ArenaFinder'] },
    { icon: 'exit', title: 'Leave arena', route: ['LeaveArena'] },
  ].filter(Boolean);
}

function listNewcomerLinks(membership) {
  if (membership?.status !== 'pending')
    return [{ icon: 'search', title: 'Find an arena', route: ['ArenaFinder'] }];
  const route = ['ArenaDetail', { arenaId: membership.arenaId }];
  return [{ icon: 'hourglass', title: 'Your request to join', subtitle: 'Waiting for an organizer', route }];
}

export function ArenaSection() {
  const navigation = useNavigation();
  const { arenaId, membership } = useAccount();
  const member = useMember();
  const isArenaLoading = Boolean(arenaId) && !member;
  if (isArenaLoading) return null;

  return (
    <Section title="Arena">
      {(member ? listMemberLinks(member) : listNewcomerLinks(membership)).map(({ route, ...rowProps }) => (
        <ListRow key={route[0]} {...rowProps} onPress={() => navigation.navigate(...route)} />
      ))}
    </Section>
  );
}
