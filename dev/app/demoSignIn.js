import { signInWithCustomToken } from 'firebase/auth';

/** Signs in as any user. Only the Auth emulator accepts plain JSON as a custom token. */
export const signInAsUser = ({ auth }, userId) =>
  signInWithCustomToken(auth, JSON.stringify({ uid: userId }));
