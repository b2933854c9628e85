import { useState } from 'react';
import { LeavingDetails } from '../../../components/arenas/LeavingDetails.jsx';
import { Button } from '../../../components/Button.jsx';
import { ConfirmSheet } from '../../../components/ConfirmSheet.jsx';
import { Page } from '../../../components/Page.jsx';
import { QueryView } from '../../../components/QueryView.jsx';
import { useMember } from '../../../context/AccountContext.js';
import { useToast } from '../../../context/ToastContext.js';
import { useSuccession } from '../../../hooks/arenas/useSuccession.js';
import { useCommand } from '../../../hooks/useCommand.js';

export function LeaveArenaScreen() {
  const { arena } = useMember();
  const showToast = useToast();
  const succession = useSuccession();
  const [isConfirming, setIsConfirming] = useState(false);
  // The navigator closes this screen when the membership ends.
  const leaveArena = useCommand('arenas.leave', { onSuccess: () => showToast(`You left ${arena.name}.`) });

  return (
    <Page
      eyebrow={arena.name}
      title="Leave arena"
      queries={succession.queries}
      footer={
        <Button
          variant="danger"
          label="Leave arena"
          disabled={!succession.isComplete}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <QueryView queries={succession.queries} skeletonRowCount={3}>
        {() => <LeavingDetails succession={succession} />}
      </QueryView>
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={`Leave ${arena.name}?`}
          message="Your points and your place on the ladder can’t be restored."
          command={leaveArena}
          cancelLabel="Stay"
          confirmLabel="Leave"
          onConfirm={() => leaveArena.mutate({ successorId: succession.successorId })}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Page>
  );
}
