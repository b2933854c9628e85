const createParamsLoader = (status, params) => async (backend) => {
  const { docs } = await backend.db
    .collection('arenas/riverside/matches')
    .where('type', '==', 'challenge')
    .where('status', '==', status)
    .limit(1)
    .get();
  return { matchId: docs[0].id, ...params };
};

export const screenCases = [
  {
    route: 'ResultEntry',
    userId: 'maya',
    text: 'Send score',
    getParams: async () => ({ opponentId: 'sam' }),
  },
  {
    route: 'ResultEntry',
    userId: 'olivia',
    text: 'What this does',
    getParams: createParamsLoader('disputed', { mode: 'correct' }),
  },
  { route: 'MatchDetail', userId: 'maya', text: 'Is this right?', getParams: createParamsLoader('posted') },
  {
    route: 'MatchDetail',
    userId: 'olivia',
    text: 'Settle this dispute',
    getParams: createParamsLoader('disputed'),
  },
  { route: 'OrganizerQueue', userId: 'olivia', text: 'Holding up the ladder' },
];
