import { useAccount } from '../../context/AccountContext.js';
import { saveFirstProfile, setNotificationEnabled, updateProfile } from '../../firebase/profileWrites.js';
import { createProfile } from '../../functions/domain/profile.js';
import { useWrite } from '../useCommand.js';

// Mutations of one scope run in order, so the last position of a switch is the one that is stored.
const SERIAL_OPTIONS = { scope: { id: 'profile' } };

export function useCreateProfile() {
  const { userId } = useAccount();
  return useWrite((firebase, details) =>
    saveFirstProfile(firebase, createProfile({ ...details, userId }, Date.now())),
  );
}

export function useUpdateProfile() {
  const { userId } = useAccount();
  return useWrite((firebase, details) => updateProfile(firebase, userId, details), SERIAL_OPTIONS);
}

export function useSetPhoneSharing() {
  const { userId } = useAccount();
  return useWrite((firebase, sharePhone) => updateProfile(firebase, userId, { sharePhone }), SERIAL_OPTIONS);
}

export function useSetNotificationEnabled(name) {
  const { userId } = useAccount();
  return useWrite(
    (firebase, isEnabled) => setNotificationEnabled(firebase, userId, { name, isEnabled }),
    SERIAL_OPTIONS,
  );
}
