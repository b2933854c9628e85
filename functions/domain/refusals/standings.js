import { MAX_CLASS_COUNT } from '../limits.js';
import { formatCount } from '../text.js';
import { formatDateTime } from '../timeLabels.js';

export const standingsRefusals = {
  'no-active-season':
    'No season is running. Results and challenges open when an organizer starts the next one.',
  'season-ended': 'The season’s last day has passed. An organizer can extend it or start the next one.',
  'season-closed': 'That season is closed, so it can no longer be changed.',
  'season-running': ({ name }) => `Only one season runs at a time. Close ${name} first.`,
  'season-started': 'That season has started, so it can’t be deleted or postponed.',
  'season-not-started': 'That season hasn’t started yet.',
  'season-dates-passed': 'That season’s last day has passed. Move it, then start the season.',
  'season-has-disputes': ({ matchCount }) =>
    `Settle ${formatCount(matchCount, 'disputed result')} before you close the season.`,
  'season-has-recent-results': ({ matchCount, until, timezone }) =>
    `${formatCount(matchCount, 'result')} can still be disputed until ${formatDateTime(until, timezone)}. ` +
    'You can close the season after that.',
  'class-not-found': 'That class no longer exists. Pick another.',
  'class-name-taken': ({ name }) => `There is already a class called ${name}.`,
  'class-limit': `An arena can have at most ${MAX_CLASS_COUNT} classes.`,
  'class-has-players': ({ name, playerCount }) =>
    `${name} has ${formatCount(playerCount, 'player')}. Move them to another class first.`,
  'class-has-tournament': ({ name }) => `${name} is for this class. Finish or cancel that tournament first.`,
  'last-class': 'An arena needs at least one class.',
  'classes-changed': 'Another organizer has just changed the classes. Check them and try again.',
  'ladder-changed': 'The ladder changed while you were editing. Check your order and save again.',
  'player-not-found': 'That player is no longer a member of this arena.',
  'away-with-open-challenge':
    'You have an open challenge. Play, decline or withdraw it first, or ask an organizer to set you away.',
  'return-date-passed': 'Pick a return date after today.',
};
