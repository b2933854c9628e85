import { useState } from 'react';
import { LeavingDetails } from '../../../components/arenas/LeavingDetails.jsx';
import { Button } from '../../../components/Button.jsx';
import { ConfirmSheet } from '../../../components/ConfirmSheet.jsx';
import { ListRow } from '../../../components/ListRow.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Page } from '../../../components/Page.jsx';
import { QueryView } from '../../../components/QueryView.jsx';
import { useServices } from '../../../context/ServicesContext.js';
import { FORMER_PLAYER_NAME } from '../../../functions/domain/text.js';
import { useDeleteAccount } from '../../../hooks/accounts/useDeleteAccount.js';
import { useSuccession } from '../../../hooks/arenas/useSuccession.js';
import { useSignOut } from '../../../hooks/useSession.js';

export function DeleteAccountScreen() {
  const { socialProviders } = useServices().settings;
  const signOut = useSignOut();
  const deletion = useDeleteAccount();
  const succession = useSuccession();
  const { queries, isComplete, successorId } = succession;
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <Page
      eyebrow="Settings"
      title="Delete account"
      queries={queries}
      footer={
        <Button
          variant="danger"
          label="Delete my account"
          disabled={!isComplete}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <QueryView queries={queries}>
        {() => (
          <>
            <LeavingDetails succession={succession} />
            <ListRow
              icon="trash"
              title="Your details are erased"
              subtitle="Your sign-in, name, e-mail, phone and bookings."
            />
            <ListRow
              icon="time"
              title="Past matches stay"
              subtitle={`They read “${FORMER_PLAYER_NAME}” in place of your name.`}
            />
            {socialProviders.includes('apple') && (
              <Notice
                icon="logo-apple"
                message="If you signed in with Apple, also remove Upcourt under Sign in with Apple in your Apple Account settings."
              />
            )}
          </>
        )}
      </QueryView>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title="Delete your account?"
          message="This happens straight away and can’t be undone."
          command={deletion}
          cancelLabel="Keep it"
          confirmLabel="Delete for good"
          onConfirm={() => deletion.mutate({ successorId }, { onSuccess: signOut })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Page>
  );
}
