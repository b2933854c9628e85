export const commonRefusals = {
  'signed-out': 'Sign in again to do that.',
  'profile-missing': 'Set up your profile first.',
  'not-member': 'Only members of this arena can do that.',
  'not-organizer': 'Only an organizer of this arena can do that.',
  'not-found': 'That no longer exists.',
  'invalid-input': ({ message }) => message,
  busy: 'The arena is very busy right now. Nothing was changed, so try again.',
  offline: 'You’re offline. Connect to make changes.',
  unreachable: 'Upcourt can’t be reached. Check your connection and try again.',
  'server-error': 'Something went wrong on our side. Try again.',
};
