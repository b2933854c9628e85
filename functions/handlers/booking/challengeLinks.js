import { FieldValue } from 'firebase-admin/firestore';
import { getOpponentId } from '../../domain/matches.js';
import { mergeChallengeFields } from '../challenges/challengeDocuments.js';

/** Returns the fields that link a booking of `userId` to `challenge`, or to none if that is null. */
export const getLinkFields = (challenge, userId) => ({
  challengeId: challenge && challenge.id,
  opponentId: challenge && getOpponentId(challenge, userId),
});

function updateLink(context, { challengeId, userId, opponentId }, value) {
  if (!challengeId) return;
  const challenge = { id: challengeId, playerIds: [userId, opponentId] };
  mergeChallengeFields(context, challenge, { bookings: { [userId]: value } });
}

/** Copies `booking` to its challenge, if it has one, where the opponent can read it. */
export function writeChallengeLink(context, booking) {
  const { id: bookingId, courtId, start, end } = booking;
  updateLink(context, booking, { bookingId, courtId, start, end });
}

export const deleteChallengeLink = (context, booking) => updateLink(context, booking, FieldValue.delete());
