import { OPEN_CHALLENGE_STATUSES } from '../../domain/challenges.js';
import { getArenaCollection, getPlayerCollection } from '../core/documents.js';

export const getChallengeRef = (context, challengeId) =>
  getArenaCollection(context, 'challenges').doc(challengeId);

export const getPlayerChallenges = (context, userId) =>
  getPlayerCollection(context, userId, 'playerChallenges');

export const getOpenChallengeCollection = (context) => getArenaCollection(context, 'openChallenges');

/** Returns the references of a challenge and of each player's copy. */
export const listChallengeRefs = (context, { id, playerIds }) => [
  getChallengeRef(context, id),
  ...playerIds.map((userId) => getPlayerChallenges(context, userId).doc(id)),
];

// The organizers' copy omits `bookings`, which booking commands change without reading the status.
function syncOpenChallenge(context, { id, bookings, ...fields }) {
  const ref = getOpenChallengeCollection(context).doc(id);
  if (OPEN_CHALLENGE_STATUSES.includes(fields.status)) context.transaction.set(ref, fields);
  else context.transaction.delete(ref);
}

export function insertChallenge(context, challenge) {
  const { id, ...fields } = challenge;
  for (const ref of listChallengeRefs(context, challenge)) context.transaction.create(ref, fields);
  syncOpenChallenge(context, challenge);
}

export function updateChallenge(context, challenge, changes) {
  for (const ref of listChallengeRefs(context, challenge)) context.transaction.update(ref, changes);
  syncOpenChallenge(context, { ...challenge, ...changes });
}
