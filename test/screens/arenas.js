export const screenCases = [
  { route: 'ArenaFinder', userId: 'noah', text: /Type your city above/ },
  { route: 'ArenaDetail', userId: 'noah', text: '60 members', getParams: () => ({ arenaId: 'riverside' }) },
  {
    route: 'ArenaDetail',
    userId: 'noah',
    text: 'This arena has closed',
    getParams: () => ({ arenaId: 'missing' }),
  },
  { route: 'CreateArena', userId: 'noah', text: 'Number of courts' },
  { route: 'LeaveArena', userId: 'olivia', text: 'New organizer' },
  { route: 'OrganizerConsole', userId: 'olivia', text: '4 classes' },
  { route: 'EditArena', userId: 'olivia', text: /Tap the map/ },
  { route: 'Members', userId: 'olivia', text: 'Pedro Simões' },
];
