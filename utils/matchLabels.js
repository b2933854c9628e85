import { getMatchDeadline, getMatchStatus, REVIEW_WINDOW_HOURS } from '../functions/domain/matches.js';
import { formatOrdinal } from '../functions/domain/text.js';
import { formatDuration } from '../functions/domain/timeLabels.js';

export const MATCH_TYPE_LABELS = { challenge: 'Challenge', tournament: 'Tournament', friendly: 'Friendly' };

export const MATCH_STATUS_PILLS = {
  scheduled: { label: 'To be played', tone: 'gray' },
  proposed: { label: 'Not agreed yet', tone: 'yellow' },
  posted: { label: 'Posted', tone: 'yellow' },
  disputed: { label: 'Disputed', tone: 'red' },
  confirmed: { label: 'Confirmed', tone: 'green' },
  void: { label: 'Void', tone: 'gray' },
  declined: { label: 'Declined', tone: 'gray' },
  expired: { label: 'Expired', tone: 'gray' },
  cancelled: { label: 'Cancelled', tone: 'gray' },
};

const OUTCOME_LABELS = {
  win: { badge: 'W', verb: 'Beat', summary: 'You won' },
  loss: { badge: 'L', verb: 'Lost to', summary: 'You lost' },
  absence: { badge: '–', verb: 'Didn’t play', summary: 'You didn’t play' },
};

/** Returns the words for the result of `match` for `playerId`. The absent player of a walkover has no loss. */
export function getOutcomeLabels({ winnerId, walkover }, playerId) {
  if (winnerId === playerId) return OUTCOME_LABELS.win;
  return walkover ? OUTCOME_LABELS.absence : OUTCOME_LABELS.loss;
}

/** Returns '4th to 3rd' or 'Still 4th', or null for a match that cannot move the ladder. */
export function formatLadderMove({ fromClassPos, toClassPos }) {
  if (!fromClassPos || !toClassPos) return null;
  if (fromClassPos === toClassPos) return `Still ${formatOrdinal(toClassPos)}`;
  return `${formatOrdinal(fromClassPos)} to ${formatOrdinal(toClassPos)}`;
}

const STATUS_DESCRIPTIONS = {
  scheduled: 'No result yet.',
  disputed: 'It doesn’t count until an organizer settles it.',
  confirmed: 'It counts in its season’s rankings.',
  void: 'It doesn’t count in the rankings.',
  declined: 'The score wasn’t agreed, so it doesn’t count.',
  expired: `It wasn’t agreed within ${REVIEW_WINDOW_HOURS} hours.`,
  cancelled: 'It was cancelled before it was agreed.',
};

export function describeMatchStatus(match, now) {
  const status = getMatchStatus(match, now);
  if (status in STATUS_DESCRIPTIONS) return STATUS_DESCRIPTIONS[status];
  const timeLeft = formatDuration(getMatchDeadline(match) - now);
  return status === 'posted'
    ? `It counts now, and is final in ${timeLeft} unless disputed.`
    : `It counts only if agreed within ${timeLeft}.`;
}
