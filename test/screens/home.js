const findChallengeParams = (status) => async (backend) => {
  const challenges = await backend.db
    .collection('arenas/riverside/players/maya/playerChallenges')
    .where('status', '==', status)
    .limit(1)
    .get();
  return { challengeId: challenges.docs[0].id };
};

export const screenCases = [
  { route: 'Tabs', userId: 'maya', text: 'Last match', getParams: () => ({ screen: 'Home' }) },
  { route: 'Tabs', userId: 'noah', text: 'Join an arena', getParams: () => ({ screen: 'Home' }) },
  { route: 'Tabs', userId: 'maya', text: 'Earlier', getParams: () => ({ screen: 'Play' }) },
  { route: 'ChallengeNew', userId: 'maya', text: 'If you win, you swap places.' },
  {
    route: 'ChallengeDetail',
    userId: 'maya',
    text: 'Agree a time later',
    getParams: findChallengeParams('pending'),
  },
  {
    route: 'ChallengeDetail',
    userId: 'maya',
    text: 'See the result',
    getParams: findChallengeParams('played'),
  },
];
