import { useState } from 'react';
import { Avatar } from '../../../components/Avatar.jsx';
import { ListRow } from '../../../components/ListRow.jsx';
import { Page } from '../../../components/Page.jsx';
import { QueryView } from '../../../components/QueryView.jsx';
import { Section } from '../../../components/Section.jsx';
import { useAccount } from '../../../context/AccountContext.js';
import { useSignInEmail } from '../../../hooks/accounts/useSignIn.js';
import { ArenaSection } from './ArenaSection.jsx';
import { PreferenceSections } from './PreferenceSections.jsx';
import { SignOutSheet } from './SignOutSheet.jsx';

export function SettingsScreen({ navigation }) {
  const { profile, queries } = useAccount();
  const email = useSignInEmail();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  return (
    <Page eyebrow="Your account" title="Settings" queries={queries}>
      <QueryView queries={queries}>
        {() => (
          <>
            <ListRow
              leading={<Avatar isViewer name={profile.displayName} size={48} />}
              title={profile.displayName}
              subtitle="Edit profile"
              onPress={() => navigation.navigate('EditProfile')}
            />
            <ArenaSection />
            <PreferenceSections />
          </>
        )}
      </QueryView>
      <Section title="Account">
        <ListRow
          icon="shield-checkmark"
          title="Your data and credits"
          onPress={() => navigation.navigate('DataAndCredits')}
        />
        <ListRow
          icon="log-out"
          title="Sign out"
          subtitle={email}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <ListRow icon="trash" title="Delete account" onPress={() => navigation.navigate('DeleteAccount')} />
      </Section>
      {isConfirmingSignOut && <SignOutSheet onClose={() => setIsConfirmingSignOut(false)} />}
    </Page>
  );
}
