import { useNavigation } from '@react-navigation/native';
import { EmptyState } from '../../components/EmptyState.jsx';
import { Page } from '../../components/Page.jsx';
import { QueryView } from '../../components/QueryView.jsx';
import { SettingsButton } from '../../components/SettingsButton.jsx';
import { useAccount } from '../../context/AccountContext.js';
import { getFirstName } from '../../functions/domain/text.js';
import { MembershipEndNotice } from './MembershipStatus.jsx';

/** Replaces a members-only screen while the arena loads, or when the user has none. */
export function NoArenaScreen() {
  const navigation = useNavigation();
  const { profile, membership, queries, memberQueries } = useAccount();

  return (
    <Page
      eyebrow="Upcourt"
      title={profile ? 'Welcome,' : 'Welcome'}
      accent={profile && getFirstName(profile.displayName)}
      headerAction={<SettingsButton />}
      queries={queries}
    >
      <MembershipEndNotice />
      <QueryView queries={[...queries, ...memberQueries]}>
        {() =>
          membership?.status === 'pending' ? (
            <EmptyState
              icon="hourglass-outline"
              title="Waiting for approval"
              message="Rankings and courts open as soon as an organizer approves your request."
              actionLabel="See my request"
              onAction={() => navigation.navigate('ArenaDetail', { arenaId: membership.arenaId })}
            />
          ) : (
            <EmptyState
              icon="location-outline"
              title="Join an arena"
              message="Find where you play to climb its ladder, book courts and enter tournaments."
              actionLabel="Find an arena"
              onAction={() => navigation.navigate('ArenaFinder')}
            />
          )
        }
      </QueryView>
    </Page>
  );
}
