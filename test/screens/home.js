const findChallengeParams = (status) => async (backend) => {
  const challengeList = await backend.db.doc('arenas/riverside/challengeLists/maya').get();
  const challenges = Object.values(challengeList.get('challenges'));
  return { challengeId: challenges.find((challenge) => challenge.status === status).id };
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
