import { AppText } from './AppText.jsx';
import { BottomSheet } from './BottomSheet.jsx';
import { Button } from './Button.jsx';
import { ButtonRow } from './ButtonRow.jsx';
import { CommandButton } from './CommandButton.jsx';
import { CommandFeedback } from './CommandFeedback.jsx';

/** A sheet that asks before `command` is sent, and shows its refusal. */
export function ConfirmSheet({
  title,
  message,
  command,
  confirmLabel,
  cancelLabel = 'Not now',
  isDestructive = false,
  isConfirmDisabled = false,
  onConfirm,
  onClose,
  children,
}) {
  function closeSheet() {
    if (!command.isPending) command.reset();
    onClose();
  }

  return (
    <BottomSheet title={title} onClose={closeSheet}>
      {Boolean(message) && <AppText tone="secondary">{message}</AppText>}
      {children}
      <CommandFeedback commands={[command]} />
      <ButtonRow>
        <Button variant="secondary" label={cancelLabel} onPress={closeSheet} />
        <CommandButton
          command={command}
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          disabled={isConfirmDisabled}
          onPress={onConfirm}
        />
      </ButtonRow>
    </BottomSheet>
  );
}
