import { PLAY_WINDOW_DAYS, RESPONSE_WINDOW_HOURS } from '../challenges.js';

export const challengesRefusals = {
  'challenger-classless': 'You’re not in a class yet. Ask your organizer to place you in one.',
  'challenger-away': 'You’re away. Come back to the ladder to challenge.',
  'top-of-class': 'You’re top of your class, so there’s no one to challenge.',
  'challenge-open': 'You already have a challenge open. Finish it before you send another.',
  'pair-challenge-open': 'You two already have a challenge open.',
  'not-challenge-target':
    'You can only challenge the player directly above you. The ladder may have just moved.',
  'not-challenged-player': 'Only the challenged player can answer this challenge.',
  'not-challenger': 'Only the challenger can do that.',
  'start-not-offered': 'That time isn’t one of those offered.',
  'challenge-already-sent': 'Your challenge was already sent, without these changes. Find it under Play.',
  'accepted-without-start': 'You’ve already accepted this challenge, and that time wasn’t booked.',
  'challenge-pending': 'This challenge hasn’t been accepted yet.',
  'challenge-accepted': 'This challenge is already accepted. Only an organizer can cancel it now.',
  'challenge-declined': 'This challenge was declined.',
  'challenge-expired': `This challenge expired: it wasn’t answered within ${RESPONSE_WINDOW_HOURS} hours.`,
  'challenge-unplayed': `This challenge was cancelled: it wasn’t played within ${PLAY_WINDOW_DAYS} days.`,
  'challenge-cancelled': 'This challenge was cancelled.',
  'challenge-played': 'This challenge has already been played.',
};
