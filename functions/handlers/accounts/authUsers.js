import { Refusal } from '../../domain/refusal.js';

/** Resolves to null where the Admin SDK's `request` rejects because the user does not exist. */
export async function ignoreMissingUser(request) {
  try {
    return await request;
  } catch (error) {
    if (error.code === 'auth/user-not-found') return null;
    throw error;
  }
}

async function createVerifiedUser(auth, email) {
  try {
    return await auth.createUser({ email, emailVerified: true });
  } catch (error) {
    if (error.code === 'auth/email-already-exists') return auth.getUserByEmail(email);
    throw error;
  }
}

// Whoever registered the address without verifying it must not keep access to its owner's account.
async function revokeUnverifiedAccess(auth, user) {
  await auth.revokeRefreshTokens(user.uid);
  const providersToUnlink = user.providerData.map(({ providerId }) => providerId);
  await auth.updateUser(user.uid, { providersToUnlink });
  // Unlinking the password provider can clear the address.
  await auth.updateUser(user.uid, { email: user.email, emailVerified: true });
}

/** Returns the id of the one account for `email`, which the caller has proved to own. Creates it if needed. */
export async function resolveUserId({ auth }, email) {
  const user =
    (await ignoreMissingUser(auth.getUserByEmail(email))) ?? (await createVerifiedUser(auth, email));
  if (user.disabled) throw new Refusal('account-disabled');
  if (!user.emailVerified) await revokeUnverifiedAccess(auth, user);
  return user.uid;
}
