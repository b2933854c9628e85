import { useNavigation } from '@react-navigation/native';
import { ProfileFields } from '../../../components/accounts/ProfileFields.jsx';
import { CommandButton } from '../../../components/CommandButton.jsx';
import { CommandFeedback } from '../../../components/CommandFeedback.jsx';
import { DiscardSheet } from '../../../components/DiscardSheet.jsx';
import { Page } from '../../../components/Page.jsx';
import { QueryView } from '../../../components/QueryView.jsx';
import { tw } from '../../../constants/tw.js';
import { useAccount } from '../../../context/AccountContext.js';
import { useToast } from '../../../context/ToastContext.js';
import { useProfileForm } from '../../../hooks/accounts/useProfileForm.js';
import { useUpdateProfile } from '../../../hooks/accounts/useProfileWrites.js';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard.js';

function EditProfileForm({ profile }) {
  const navigation = useNavigation();
  const showToast = useToast();
  const form = useProfileForm(profile);
  const guard = useDiscardGuard(form.formState.isDirty);
  const update = useUpdateProfile();

  function closeScreen() {
    guard.disable();
    navigation.goBack();
    showToast('Profile saved.');
  }

  return (
    <>
      <ProfileFields form={form} />
      <CommandFeedback commands={[update]} />
      <CommandButton
        command={update}
        label="Save profile"
        style={tw`mt-2`}
        onPress={form.handleSubmit((details) => update.mutate(details, { onSuccess: closeScreen }))}
      />
      <DiscardSheet guard={guard} />
    </>
  );
}

export function EditProfileScreen() {
  const { profile, queries } = useAccount();
  return (
    <Page eyebrow="Settings" title="Edit profile">
      <QueryView queries={queries}>{() => <EditProfileForm profile={profile} />}</QueryView>
    </Page>
  );
}
