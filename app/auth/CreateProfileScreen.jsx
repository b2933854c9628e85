import { ProfileFields } from '../../components/accounts/ProfileFields.jsx';
import { AppText } from '../../components/AppText.jsx';
import { Button } from '../../components/Button.jsx';
import { CommandButton } from '../../components/CommandButton.jsx';
import { CommandFeedback } from '../../components/CommandFeedback.jsx';
import { Page } from '../../components/Page.jsx';
import { tw } from '../../constants/tw.js';
import { useSignOutIfDeleting } from '../../hooks/accounts/useDeleteAccount.js';
import { useProfileForm } from '../../hooks/accounts/useProfileForm.js';
import { useCreateProfile } from '../../hooks/accounts/useProfileWrites.js';
import { useSignInEmail } from '../../hooks/accounts/useSignIn.js';
import { useSignOut } from '../../hooks/useSession.js';

export function CreateProfileScreen() {
  const email = useSignInEmail();
  const signOut = useSignOut();
  const form = useProfileForm();
  const create = useCreateProfile();
  const isDeleting = useSignOutIfDeleting();
  if (isDeleting) return <Page title="Account deleted" />;

  return (
    <Page
      eyebrow="Welcome to Upcourt"
      title="Set up your"
      accent="profile"
      footer={
        <>
          <CommandFeedback commands={[create]} />
          <CommandButton
            command={create}
            label="Continue"
            onPress={form.handleSubmit((details) => create.mutate(details))}
          />
        </>
      }
    >
      <ProfileFields form={form} />
      {Boolean(email) && (
        <AppText variant="caption" style={tw`text-center mt-6 -mb-3`}>
          Signed in as {email}
        </AppText>
      )}
      <Button variant="text" label="Sign out" onPress={signOut} />
    </Page>
  );
}
