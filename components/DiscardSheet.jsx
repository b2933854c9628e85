import { AppText } from './AppText.jsx';
import { BottomSheet } from './BottomSheet.jsx';
import { Button } from './Button.jsx';
import { ButtonRow } from './ButtonRow.jsx';

/** The confirmation for `useDiscardGuard`. */
export function DiscardSheet({ guard }) {
  if (!guard.isConfirming) return null;
  return (
    <BottomSheet title="Discard your changes?" onClose={guard.cancelDiscard}>
      <AppText tone="secondary">What you entered here hasn’t been saved.</AppText>
      <ButtonRow>
        <Button variant="secondary" label="Keep editing" onPress={guard.cancelDiscard} />
        <Button variant="danger" label="Discard" onPress={guard.confirmDiscard} />
      </ButtonRow>
    </BottomSheet>
  );
}
