export const screenCases = [
  { route: 'SignIn', userId: null, text: 'E-mail me a code' },
  {
    route: 'EnterCode',
    userId: null,
    text: 'Send a new code',
    getParams: () => ({ email: 'ana@example.com' }),
  },
  { route: 'CreateProfile', userId: 'no-profile', text: 'Playing hand' },
  { route: 'Settings', userId: 'olivia', text: 'Organizer console' },
  { route: 'Settings', userId: 'noah', text: 'Noah Fischer' },
  { route: 'EditProfile', userId: 'maya', text: 'Save profile' },
  { route: 'DeleteAccount', userId: 'olivia', text: 'Your details are erased' },
  { route: 'DataAndCredits', userId: 'noah', text: 'What Upcourt uses' },
];
