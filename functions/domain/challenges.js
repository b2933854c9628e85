import { getDeadline, getStatusAt } from './deadlines.js';
import { DAY_MS, HOUR_MS } from './time.js';

export const RESPONSE_WINDOW_HOURS = 72;
export const RESPONSE_WINDOW_MS = RESPONSE_WINDOW_HOURS * HOUR_MS;
export const PLAY_WINDOW_DAYS = 14;
export const PLAY_WINDOW_MS = PLAY_WINDOW_DAYS * DAY_MS;
export const MAX_OFFERED_START_COUNT = 3;

/** A player who declines or ignores this many challenges in a row appears in the organizer's queue. */
export const MISSED_CHALLENGE_THRESHOLD = 2;

const MAX_LISTED_CHALLENGE_COUNT = 20;

export const OPEN_CHALLENGE_STATUSES = ['pending', 'accepted'];

/** Stored status → the field that holds its deadline, and the status after that deadline. */
export const CHALLENGE_DEADLINES = {
  pending: { field: 'respondBy', nextStatus: 'expired' },
  accepted: { field: 'playBy', nextStatus: 'cancelled' },
};

export const createChallenge = ({ seasonId, classId, challengerId, challengedId, offeredStarts }, now) => ({
  seasonId,
  classId,
  challengerId,
  challengedId,
  playerIds: [challengerId, challengedId],
  status: 'pending',
  createdAt: now,
  respondBy: now + RESPONSE_WINDOW_MS,
  acceptedAt: null,
  playBy: null,
  offeredStarts,
  bookings: {},
  matchId: null,
  cancelCause: null,
});

/** Returns the deadline of the stored status in epoch ms, or null if it has none. */
export const getChallengeDeadline = (challenge) => getDeadline(challenge, CHALLENGE_DEADLINES);

/** Returns the status at `now`, whether or not the scheduled job has stored it. */
export const getChallengeStatus = (challenge, now) => getStatusAt(challenge, CHALLENGE_DEADLINES, now);

export const isChallengeOpen = (challenge, now) =>
  OPEN_CHALLENGE_STATUSES.includes(getChallengeStatus(challenge, now));

/** Returns 'withdrawn', 'organizer', 'away', 'left', 'season-closed' or 'unplayed', or null if not cancelled. */
export const getCancelCause = (challenge, now) =>
  getChallengeStatus(challenge, now) === 'cancelled' ? (challenge.cancelCause ?? 'unplayed') : null;

/** Returns the refusal reason that names the status at `now`, or null if that is `expectedStatus`. */
export function getChallengeStatusRefusalReason(challenge, expectedStatus, now) {
  const status = getChallengeStatus(challenge, now);
  if (status === expectedStatus) return null;
  return getCancelCause(challenge, now) === 'unplayed' ? 'challenge-unplayed' : `challenge-${status}`;
}

/** Returns the challenges in a player's `challengeList`, which can be null, newest first. */
export const listChallenges = (challengeList) =>
  Object.values(challengeList?.challenges ?? {}).sort((first, second) => second.createdAt - first.createdAt);

/** Returns the ended challenges that a new challenge displaces from `challengeList`. */
export const listEvictedChallenges = (challengeList) =>
  listChallenges(challengeList)
    .slice(MAX_LISTED_CHALLENGE_COUNT - 1)
    .filter(({ status }) => !OPEN_CHALLENGE_STATUSES.includes(status));
