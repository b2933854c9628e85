import { FRIENDLY_INTERVAL_DAYS, REVIEW_WINDOW_HOURS } from '../matches.js';

export const matchesRefusals = {
  'invalid-score': ({ message }) => message,
  'result-exists': ({ score }) =>
    `A result is already posted: ${score}. If it’s wrong, open the match to dispute it, or ask an organizer to correct it.`,
  'not-match-player': 'Only the players in this match can do that.',
  'no-result': 'This match has no result that counts.',
  'match-disputed': 'This result is disputed. An organizer will settle it.',
  'match-confirmed': 'This result is already confirmed. If it’s wrong, ask an organizer to correct it.',
  'own-result': 'You posted this result, so it’s your opponent’s to check.',
  'already-reviewed': 'You already confirmed this result. If it’s wrong, ask an organizer to correct it.',
  'own-match': 'You played in this match, so another organizer has to settle it.',
  'invalid-opponent': 'Choose another member of this arena as your opponent.',
  'friendly-pending': 'A friendly between you two is already waiting to be agreed.',
  'friendly-too-soon': `Only one friendly between the same two players counts every ${FRIENDLY_INTERVAL_DAYS} days.`,
  'friendly-expired': `This friendly wasn’t agreed within ${REVIEW_WINDOW_HOURS} hours. Send the score again.`,
  'friendly-closed': 'This friendly is no longer waiting for an answer.',
  'not-friendly-opponent': 'Only the player who received this score can answer it.',
  'not-friendly-sender': 'Only the player who sent this score can do that.',
};
