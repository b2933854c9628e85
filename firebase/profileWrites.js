import { arrayRemove, arrayUnion, doc, runTransaction } from 'firebase/firestore';
import { Refusal } from '../functions/domain/refusal.js';
import { getProfileSource } from './accountSources.js';

const REASON_BY_ERROR_CODE = {
  // The rules refuse a schema-valid profile only after its account is deleted.
  'permission-denied': 'account-deleted',
  unauthenticated: 'signed-out',
};

// A transaction fails offline, where `setDoc` would queue the write.
async function writeProfile({ db }, userId, write) {
  const profileRef = doc(db, ...getProfileSource(userId).path);
  try {
    await runTransaction(db, async (transaction) => write(transaction, profileRef), { maxAttempts: 2 });
  } catch (error) {
    throw new Refusal(REASON_BY_ERROR_CODE[error.code] ?? 'unreachable');
  }
}

/** Changes nothing if the profile exists, so it is safe to repeat after a lost reply. */
export const saveFirstProfile = (firebase, profile) =>
  writeProfile(firebase, profile.authSubject, async (transaction, profileRef) => {
    if (!(await transaction.get(profileRef)).exists()) transaction.set(profileRef, profile);
  });

export const updateProfile = (firebase, userId, fields) =>
  writeProfile(firebase, userId, (transaction, profileRef) => transaction.update(profileRef, fields));

/** `name` is a notification channel or topic. */
export const setNotificationEnabled = (firebase, userId, { name, isEnabled }) =>
  updateProfile(firebase, userId, { mutedNotifications: isEnabled ? arrayRemove(name) : arrayUnion(name) });
