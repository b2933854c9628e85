const createCase = (route, userId, tournamentId, text) => ({
  route,
  userId,
  text,
  getParams: async () => ({ tournamentId }),
});

export const screenCases = [
  createCase('TournamentDetail', 'maya', 'riverside-open', /^You play /),
  createCase('TournamentDetail', 'olivia', 'class-b-trophy', 'Close entries'),
  createCase('TournamentForm', 'olivia', 'class-b-trophy', 'Save changes'),
  { route: 'ManageTournaments', userId: 'olivia', text: 'Won by Freya Olsen' },
];
