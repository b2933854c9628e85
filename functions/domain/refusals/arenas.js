import { MAX_MEMBER_COUNT } from '../limits.js';

export const arenasRefusals = {
  'already-member': 'You already belong to an arena. Leave it first, in Settings.',
  'request-pending': 'You’ve already asked to join another arena. Withdraw that request first.',
  'request-approved': 'That request has already been approved.',
  'request-closed': 'That request was withdrawn or has already been answered.',
  'arena-exists': 'That arena already exists. Go back and start again.',
  'arena-already-created':
    'Your arena was already created, without these changes. Make them in the organizer console.',
  'arena-full': `This arena is full: it can have at most ${MAX_MEMBER_COUNT} members.`,
  'member-missing': 'That player is no longer a member of this arena.',
  'self-removal': 'To leave the arena yourself, use Leave arena in Settings.',
  'successor-required': 'You’re the only organizer. Pick a member to take over first.',
};
