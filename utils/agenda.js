import { getChallengeDeadline } from '../functions/domain/challenges.js';
import { getMatchDeadline, getOpponentId, getSide } from '../functions/domain/matches.js';
import { getCourtName } from '../functions/domain/schedule.js';
import { formatScore } from '../functions/domain/score.js';
import { compareByStart, hasEnded } from '../functions/domain/slots.js';
import { formatCount, getFirstName } from '../functions/domain/text.js';
import { formatDateTime } from '../functions/domain/timeLabels.js';
import { getOutcomeLabels } from './matchLabels.js';

/** The kinds of agenda item that wait for the viewer. The others are 'outgoing' and 'waiting'. */
const ACTION_KINDS = ['incoming', 'report', 'fixture', 'review'];

export const requiresAction = (item) => ACTION_KINDS.includes(item.kind);

function describeNextBooking({ bookings }, arena, now) {
  const links = Object.values(bookings).sort(compareByStart);
  if (links.length === 0) return 'Book a court, then post the result';
  const nextLink = links.find((link) => !hasEnded(link, now));
  if (!nextLink) return 'Post the result, or book again';
  return `${formatDateTime(nextLink.start, arena.timezone)} · ${getCourtName(arena, nextLink.courtId)}`;
}

function describeChallenge(challenge, opponentName, { userId, arena }, now) {
  if (challenge.status === 'accepted') {
    return {
      kind: 'report',
      title: `Play ${opponentName}`,
      subtitle: describeNextBooking(challenge, arena, now),
    };
  }
  if (challenge.challengerId === userId) {
    return { kind: 'outgoing', title: `You challenged ${opponentName}`, subtitle: 'Waiting for an answer' };
  }
  const offerCount = challenge.offeredStarts.length;
  const subtitle = offerCount > 0 ? `${formatCount(offerCount, 'time')} offered` : 'Accept or decline';
  return { kind: 'incoming', title: `${opponentName} challenged you`, subtitle };
}

function describeResult(match, opponentName, { userId }) {
  const subtitle = `${getOutcomeLabels(match, userId).summary} · ${formatScore(match, getSide(match, userId))}`;
  if (match.requiredAction === 'review')
    return { kind: 'review', title: `Check result v ${opponentName}`, subtitle };
  if (match.requiredAction === 'agree')
    return { kind: 'review', title: `${opponentName} sent a friendly score`, subtitle };
  if (match.status === 'disputed')
    return {
      kind: 'waiting',
      title: `Disputed match with ${opponentName}`,
      subtitle: 'An organizer will settle it',
    };
  return { kind: 'waiting', title: `Waiting for ${opponentName} to check`, subtitle };
}

const compareByDeadline = (first, second) =>
  (first.deadline ?? Number.MAX_VALUE) - (second.deadline ?? Number.MAX_VALUE);

/**
 * Merges the viewer's open `challenges` and `matches` into items, earliest deadline first:
 * `{ id, kind, title, subtitle, opponentId, deadline, route, params }`.
 */
export function buildAgenda({ challenges, matches, member, getFixtureLabel, now }) {
  const { userId, getPlayerName } = member;

  function createChallengeItem(challenge) {
    const opponentId = getOpponentId(challenge, userId);
    return {
      id: `challenge-${challenge.id}`,
      opponentId,
      deadline: getChallengeDeadline(challenge),
      route: 'ChallengeDetail',
      params: { challengeId: challenge.id },
      ...describeChallenge(challenge, getFirstName(getPlayerName(opponentId)), member, now),
    };
  }

  function createMatchItem(match) {
    const opponentId = getOpponentId(match, userId);
    const item = {
      id: `match-${match.id}`,
      opponentId,
      deadline: getMatchDeadline(match),
      params: { matchId: match.id },
    };
    if (match.status === 'scheduled') {
      return {
        ...item,
        kind: 'fixture',
        route: 'ResultEntry',
        tournamentId: match.tournamentId,
        title: getFixtureLabel(match),
        subtitle: `against ${getPlayerName(opponentId)}`,
      };
    }
    return {
      ...item,
      route: 'MatchDetail',
      ...describeResult(match, getFirstName(getPlayerName(opponentId)), member),
    };
  }

  return [...challenges.map(createChallengeItem), ...matches.map(createMatchItem)].sort(compareByDeadline);
}
