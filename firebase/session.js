import { getReactNativePersistence, onAuthStateChanged, signOut } from 'firebase/auth';

/** Returns an Auth persistence that keeps the session in `storage` (getItem, setItem, removeItem). */
export const createAuthPersistence = (storage) => getReactNativePersistence(storage);

export const subscribeToUserId = ({ auth }, onChange) =>
  onAuthStateChanged(auth, (user) => onChange(user?.uid ?? null));

export const signOutUser = ({ auth }) => signOut(auth);
