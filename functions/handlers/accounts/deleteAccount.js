import { z } from 'zod';
import { idSchema } from '../../domain/fields.js';
import { HOUR_MS } from '../../domain/time.js';
import { endMembership } from '../arenas/endMembership.js';
import { deleteUserBookings } from '../booking/memberBookings.js';
import { getMembershipRef, getUserRef } from '../core/documents.js';
import { runTransaction } from '../core/transaction.js';
import { eraseDisputeReasons } from '../matches/eraseDisputeReasons.js';
import { getNotificationCollection } from '../notifications/enqueueNotification.js';
import { ignoreMissingUser } from './authUsers.js';
import { deleteQueryResults } from './deleteQueryResults.js';
import { getEmailCodeRef } from './emailCodes.js';

// Longer than the hour for which the user's last ID token stays valid.
const TOMBSTONE_LIFETIME_MS = 2 * HOUR_MS;

const getTombstones = ({ db }) => db.collection('deletedUsers');

async function deleteProfile(context, successorId) {
  const { transaction, userId } = context;
  const membership = await transaction.getDocument(getMembershipRef(context, userId));
  if (membership) await endMembership(context, membership, { successorId });
  transaction.delete(getMembershipRef(context, userId));
  transaction.delete(getUserRef(context, userId));
  // A null `expiresAt` marks the deletion as unfinished.
  transaction.set(getTombstones(context).doc(userId), { expiresAt: null });
}

async function deleteSignIn(context, userId) {
  const { auth, db } = context;
  const user = await ignoreMissingUser(auth.getUser(userId));
  // These are found by the address, which is unknown once the Auth user is deleted.
  if (user?.email) {
    await getEmailCodeRef(context, user.email).delete();
    await deleteQueryResults(db.collection('signInTickets').where('email', '==', user.email));
  }
  await ignoreMissingUser(auth.deleteUser(userId));
}

async function finishDeletion(context, userId) {
  await Promise.all([
    deleteUserBookings(context, userId),
    eraseDisputeReasons(context, userId),
    deleteQueryResults(getNotificationCollection(context, userId)),
  ]);
  // Last, so that the user can still authenticate a retry after an earlier step fails.
  await deleteSignIn(context, userId);
  await getTombstones(context)
    .doc(userId)
    .set({ expiresAt: context.now + TOMBSTONE_LIFETIME_MS });
}

/** Completes each deletion that failed after its transaction and was not retried. */
export async function finishInterruptedDeletions(context) {
  const tombstones = await getTombstones(context).where('expiresAt', '==', null).get();
  for (const { id: userId } of tombstones.docs) await finishDeletion(context, userId);
}

export const deleteAccount = {
  access: 'token',
  input: z.object({ successorId: idSchema.nullish() }),
  async run(context, { successorId }) {
    const tombstone = await getTombstones(context).doc(context.userId).get();
    if (tombstone.get('expiresAt')) return null;
    await runTransaction(context, (transactionContext) => deleteProfile(transactionContext, successorId));
    await finishDeletion(context, context.userId);
    return null;
  },
};
