import { getCourtName } from './schedule.js';
import { formatDateTime } from './timeLabels.js';

/** The words for each value of NOTIFICATION_CHANNELS and NOTIFICATION_TOPICS. */
export const NOTIFICATION_LABELS = {
  email: { label: 'E-mail', description: 'Reaches you when the app is closed' },
  push: { label: 'Push', description: 'Shows on this phone' },
  challenges: { label: 'Challenges', description: 'Received, answered or cancelled' },
  results: { label: 'Results', description: 'Scores posted for your matches' },
  disputes: { label: 'Disputes', description: 'Opened or settled' },
  bookings: { label: 'Bookings', description: 'Cancelled by the arena' },
  watches: { label: 'Watched slots', description: 'When one comes free' },
};

const RULING_EFFECTS = {
  confirmed: 'It counts in the rankings.',
  corrected: 'The rankings use the corrected score.',
  voided: 'It no longer counts in the rankings.',
};

const NOTIFICATION_TYPES = {
  'challenge-received': {
    topic: 'challenges',
    describe: ({ actor, deadline }) => [`${actor} challenged you`, `Answer by ${deadline}.`],
  },
  'challenge-accepted': {
    topic: 'challenges',
    describe: ({ actor, deadline, slot }) => [
      `${actor} accepted your challenge`,
      slot ? `Booked: ${slot}.` : `Play by ${deadline}.`,
    ],
  },
  'challenge-declined': {
    topic: 'challenges',
    describe: ({ actor }) => [`${actor} declined your challenge`, 'You’re free to challenge again.'],
  },
  'challenge-cancelled': {
    topic: 'challenges',
    describe: ({ actor }) => [
      `Your challenge with ${actor} was cancelled`,
      'If you booked a court for it, the booking is still yours.',
    ],
  },
  'result-posted': {
    topic: 'results',
    describe: ({ actor, deadline }) => [
      `${actor} posted your result`,
      `If the score is wrong, dispute it by ${deadline}.`,
    ],
  },
  'walkover-awarded': {
    topic: 'results',
    describe: () => ['You won a tournament match by walkover', 'Your opponent has left the arena.'],
  },
  'friendly-proposed': {
    topic: 'results',
    describe: ({ actor, deadline }) => [
      `${actor} sent the score of a friendly`,
      `It counts if you agree by ${deadline}.`,
    ],
  },
  'friendly-agreed': {
    topic: 'results',
    describe: ({ actor }) => [`${actor} agreed your friendly’s score`, 'It now counts in the rankings.'],
  },
  'friendly-declined': {
    topic: 'results',
    describe: ({ actor }) => [`${actor} declined your friendly’s score`, 'It doesn’t count in the rankings.'],
  },
  'dispute-opened': {
    topic: 'disputes',
    describe: ({ actor }) => [
      `${actor} disputed a result`,
      'It doesn’t count until an organizer settles it.',
    ],
  },
  'dispute-settled': {
    topic: 'disputes',
    describe: ({ actor, outcome }) => [`${actor} ${outcome} your result`, RULING_EFFECTS[outcome]],
  },
  'booking-cancelled': {
    topic: 'bookings',
    describe: ({ slot, reason }) => ['The arena cancelled your booking', `${slot}. Reason: ${reason}`],
  },
  'slot-freed': {
    topic: 'watches',
    describe: ({ slot }) => ['A slot you’re watching is free', `${slot}. It isn’t held, so book it soon.`],
  },
};

/** Returns null for a `type` that only a newer server knows. */
export const getNotificationTopic = (type) =>
  Object.hasOwn(NOTIFICATION_TYPES, type) ? NOTIFICATION_TYPES[type].topic : null;

/** `channel` is 'email' or 'push'. */
export const isNotificationMuted = ({ mutedNotifications }, type, channel) =>
  mutedNotifications.includes(channel) || mutedNotifications.includes(getNotificationTopic(type));

/** Returns `{ title, body }` for both the mail and the in-app notice, with times in the arena's timezone. */
export function describeNotification({ type, params }, { arena, actorName }) {
  const { deadline, courtId, start, outcome, reason } = params;
  const [title, body] = NOTIFICATION_TYPES[type].describe({
    actor: actorName,
    deadline: deadline && formatDateTime(deadline, arena.timezone),
    slot: courtId && `${getCourtName(arena, courtId)}, ${formatDateTime(start, arena.timezone)}`,
    outcome,
    reason,
  });
  return { title, body };
}

export const formatNotificationMail = ({ title, body }, arena) => ({
  subject: title,
  body: [
    `${title}. ${body}`,
    `Open Upcourt for the details. Times are local to ${arena.name}.`,
    'You can turn these e-mails off in Upcourt’s Settings.',
  ].join('\n\n'),
});
