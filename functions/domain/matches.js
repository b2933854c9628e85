import { z } from 'zod';
import { getDeadline, getStatusAt } from './deadlines.js';
import { reasonSchema } from './fields.js';
import { DAY_MS, HOUR_MS } from './time.js';

export const REVIEW_WINDOW_HOURS = 48;
export const REVIEW_WINDOW_MS = REVIEW_WINDOW_HOURS * HOUR_MS;
export const FRIENDLY_INTERVAL_DAYS = 7;
export const FRIENDLY_INTERVAL_MS = FRIENDLY_INTERVAL_DAYS * DAY_MS;

/** Statuses of a match whose result counts in the standings. */
export const COUNTED_STATUSES = ['posted', 'confirmed'];

/** Statuses of a match that has a result, counted or not. A friendly has one only after it is agreed. */
export const RESULT_STATUSES = [...COUNTED_STATUSES, 'disputed', 'void'];

/** Statuses of a friendly that prevents another between the same pair. */
export const BLOCKING_FRIENDLY_STATUSES = ['proposed', 'confirmed'];

/** Stored status → the field that holds its deadline, and the status after that deadline. */
export const MATCH_DEADLINES = {
  posted: { field: 'disputeBy', nextStatus: 'confirmed' },
  proposed: { field: 'agreeBy', nextStatus: 'expired' },
};

export const disputeSchema = z.object({ reason: reasonSchema });

/** Returns a key that is the same for both orders of the two `playerIds`. */
export const getPairKey = (playerIds) => [...playerIds].sort().join(':');

/** Returns the other player of a match or a challenge. */
export const getOpponentId = ({ playerIds }, userId) => playerIds.find((playerId) => playerId !== userId);

export const getSide = (match, userId) => (match.playerBId === userId ? 'b' : 'a');

export const getPlayerId = (match, side) => (side === 'a' ? match.playerAId : match.playerBId);

export const orientPlayerIds = ({ playerAId, playerBId }, firstSide) =>
  firstSide === 'a' ? [playerAId, playerBId] : [playerBId, playerAId];

function createMatch(fields) {
  const playerIds = [fields.playerAId, fields.playerBId];
  return {
    challengeId: null,
    tournamentId: null,
    round: null,
    slot: null,
    ...fields,
    playerIds,
    pairKey: getPairKey(playerIds),
    status: 'scheduled',
    seasonId: null,
    ladderClassId: null,
    winnerId: null,
    sets: [],
    walkover: false,
    retired: false,
    effects: {},
    postedBy: null,
    postedAt: null,
    agreeBy: null,
    disputeBy: null,
    reviewerIds: [],
    dispute: null,
    ruling: null,
  };
}

export const createFixtureMatch = ({ id, tournamentId, round, slot, playerAId, playerBId }) =>
  createMatch({ id, type: 'tournament', tournamentId, round, slot, playerAId, playerBId });

export const createChallengeMatch = ({ id, challengerId, challengedId }) =>
  createMatch({ id, type: 'challenge', challengeId: id, playerAId: challengerId, playerBId: challengedId });

// The caller chooses `id`. The prefix keeps it from colliding with a challenge's or a fixture's match.
export const createFriendlyMatch = ({ id, senderId, opponentId }) =>
  createMatch({ id: `friendly-${id}`, type: 'friendly', playerAId: senderId, playerBId: opponentId });

/** Returns the deadline of the stored status in epoch ms, or null if it has none. */
export const getMatchDeadline = (match) => getDeadline(match, MATCH_DEADLINES);

/** Returns the status at `now`, whether or not the scheduled job has stored it. */
export const getMatchStatus = (match, now) => getStatusAt(match, MATCH_DEADLINES, now);

export const isMatchCounted = (match) => COUNTED_STATUSES.includes(match.status);

/** Converts a match with a winner to the `result` that the standings take. */
export const toStandingsResult = (match) => ({
  matchId: match.id,
  type: match.type,
  winnerId: match.winnerId,
  loserId: getOpponentId(match, match.winnerId),
  walkover: match.walkover,
  challengerId: match.type === 'challenge' ? match.playerAId : null,
});

export const getCountedResult = (match) => (isMatchCounted(match) ? toStandingsResult(match) : null);

/** Accepts a match or a challenge. */
export const canPostResult = ({ playerIds }, { userId, role }) =>
  playerIds.includes(userId) || role === 'organizer';

/** Returns why `userId` cannot confirm early or dispute `match` at `now`, or null if they can. */
export function getReviewRefusalReason(match, userId, now) {
  const status = getMatchStatus(match, now);
  if (!match.playerIds.includes(userId)) return 'not-match-player';
  if (status === 'disputed') return 'match-disputed';
  if (status === 'confirmed') return 'match-confirmed';
  if (status !== 'posted') return 'no-result';
  if (match.postedBy === userId) return 'own-result';
  return match.reviewerIds.includes(userId) ? null : 'already-reviewed';
}

/** Returns why the organizer `userId` cannot confirm, correct or void `match`, or null if they can. */
export function getRulingRefusalReason(match, userId, { organizerIds, season }) {
  if (!RESULT_STATUSES.includes(match.status)) return 'no-result';
  if (season.status !== 'active' || season.id !== match.seasonId) return 'season-closed';
  const hasUninvolvedOrganizer = organizerIds.some((organizerId) => !match.playerIds.includes(organizerId));
  return match.playerIds.includes(userId) && hasUninvolvedOrganizer ? 'own-match' : null;
}

/** Returns what `match` needs from `userId` at `now`: 'report', 'review', 'agree' or null. */
export function getRequiredAction(match, userId, now) {
  if (!match.playerIds.includes(userId)) return null;
  const status = getMatchStatus(match, now);
  if (status === 'scheduled') return 'report';
  if (status === 'proposed') return match.postedBy === userId ? null : 'agree';
  return getReviewRefusalReason(match, userId, now) ? null : 'review';
}
