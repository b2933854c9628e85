import { ConfirmSheet } from '../../../components/ConfirmSheet.jsx';
import { FormField } from '../../../components/forms/FormField.jsx';
import { TextField } from '../../../components/forms/TextField.jsx';
import { useCommand } from '../../../hooks/useCommand.js';

/** The parent owns `form`, so that closing the sheet keeps the typed reason. */
export function DisputeSheet({ matchId, form, onClose }) {
  const disputeCommand = useCommand('disputeMatch', { onSuccess: onClose });
  return (
    <ConfirmSheet
      title="Dispute this result?"
      message="Its points and ladder move are taken back until an organizer settles it. You can dispute a result once."
      command={disputeCommand}
      confirmLabel="Send dispute"
      isDestructive
      onConfirm={form.handleSubmit(({ reason }) => disputeCommand.mutate({ matchId, reason }))}
      onClose={onClose}
    >
      <FormField
        control={form.control}
        name="reason"
        component={TextField}
        label="What’s wrong?"
        hint="Members who open this match can read it."
        multiline
      />
    </ConfirmSheet>
  );
}
