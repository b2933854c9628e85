import { FieldValue } from 'firebase-admin/firestore';
import { listEvictedChallenges, OPEN_CHALLENGE_STATUSES } from '../../domain/challenges.js';
import { getArenaCollection } from '../core/documents.js';

export const getChallengeRef = (context, challengeId) =>
  getArenaCollection(context, 'challenges').doc(challengeId);

export const getChallengeListRef = (context, userId) =>
  getArenaCollection(context, 'challengeLists').doc(userId);

export const getOpenChallengeCollection = (context) => getArenaCollection(context, 'openChallenges');

function mergeIntoList(context, userId, challengeId, value) {
  context.transaction.set(
    getChallengeListRef(context, userId),
    { challenges: { [challengeId]: value } },
    { merge: true },
  );
}

/** Merges `fields` into a challenge, and into its copy in each player's list. */
export function mergeChallengeFields(context, { id, playerIds }, fields) {
  context.transaction.set(getChallengeRef(context, id), fields, { merge: true });
  for (const userId of playerIds) mergeIntoList(context, userId, id, fields);
}

export function updateChallenge(context, challenge, changes) {
  mergeChallengeFields(context, challenge, changes);

  // The organizers' copy omits `bookings`, which booking commands change without reading the status.
  const { id, bookings, ...fields } = { ...challenge, ...changes };
  const openChallengeRef = getOpenChallengeCollection(context).doc(id);
  if (OPEN_CHALLENGE_STATUSES.includes(fields.status)) context.transaction.set(openChallengeRef, fields);
  else context.transaction.delete(openChallengeRef);
}

export function insertChallenge(context, challenge) {
  updateChallenge(context, challenge, challenge);
}

/** Bounds the size of `challengeList`, which can be null. */
export function trimChallengeList(context, challengeList) {
  for (const { id } of listEvictedChallenges(challengeList)) {
    mergeIntoList(context, challengeList.id, id, FieldValue.delete());
  }
}
