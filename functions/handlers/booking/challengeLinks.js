import { FieldPath, FieldValue } from 'firebase-admin/firestore';
import { getArenaCollection } from '../core/documents.js';

function updateLink(context, { challengeId, userId }, value) {
  if (!challengeId) return;
  const challengeRef = getArenaCollection(context, 'challenges').doc(challengeId);
  context.transaction.update(challengeRef, new FieldPath('bookings', userId), value);
}

/** Copies `booking` to its challenge, if it has one, where the opponent can read it. */
export function writeChallengeLink(context, booking) {
  const { id: bookingId, courtId, start, end } = booking;
  updateLink(context, booking, { bookingId, courtId, start, end });
}

export const deleteChallengeLink = (context, booking) => updateLink(context, booking, FieldValue.delete());
