import { AppText } from '../../../components/AppText.jsx';
import { BottomSheet } from '../../../components/BottomSheet.jsx';
import { Button } from '../../../components/Button.jsx';
import { ButtonRow } from '../../../components/ButtonRow.jsx';
import { useSignOut } from '../../../hooks/useSession.js';

// Not a ConfirmSheet, which disables its action offline.
export function SignOutSheet({ onClose }) {
  const signOut = useSignOut();
  return (
    <BottomSheet title="Sign out?" onClose={onClose}>
      <AppText tone="secondary">
        This phone forgets its saved rankings and bookings. Your account stays as it is.
      </AppText>
      <ButtonRow>
        <Button variant="secondary" label="Not now" onPress={onClose} />
        <Button label="Sign out" onPress={signOut} />
      </ButtonRow>
    </BottomSheet>
  );
}
