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

/** If the profile exists after a lost reply, only the typed fields are updated. */
export const saveFirstProfile = (firebase, profile) =>
  writeProfile(firebase, profile.authSubject, async (transaction, profileRef) => {
    const { displayName, phone, hand } = profile;
    const snapshot = await transaction.get(profileRef);
    if (snapshot.exists()) transaction.update(profileRef, { displayName, phone, hand });
    else transaction.set(profileRef, profile);
  });

export const updateProfile = (firebase, userId, fields) =>
  writeProfile(firebase, userId, (transaction, profileRef) => transaction.update(profileRef, fields));

/** `name` is a notification channel or topic. */
export const setNotificationEnabled = (firebase, userId, { name, isEnabled }) =>
  updateProfile(firebase, userId, { mutedNotifications: isEnabled ? arrayRemove(name) : arrayUnion(name) });
