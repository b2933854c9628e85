import { getChallengeStatus } from './challenges.js';
import { hasEnded } from './slots.js';

/** Returns why `userId` cannot link a booking of `slot` to `challenge`, or null. */
export function getLinkRefusalReason({ challenge, userId, slot }, now) {
  if (!challenge.playerIds.includes(userId) || getChallengeStatus(challenge, now) !== 'accepted') {
    return 'link-needs-accepted-challenge';
  }
  // A link whose slot has ended can be replaced, so that a match that was rained off can be rearranged.
  const existingLink = challenge.bookings[userId];
  if (existingLink && !hasEnded(existingLink, now)) return 'link-exists';
  if (slot.end > challenge.playBy) return 'link-after-deadline';
  return null;
}
