async function getClassParams({ db }) {
  const membership = await db.doc('memberships/maya').get();
  return { classId: membership.get('classId') };
}

async function getSeasonParams({ db }, status) {
  const snapshot = await db
    .collection('arenas/riverside/seasons')
    .where('status', '==', status)
    .limit(1)
    .get();
  return { seasonId: snapshot.docs[0].id };
}

export const screenCases = [
  { route: 'Tabs', userId: 'maya', text: 'Maya Duarte · You', getParams: () => ({ screen: 'Rankings' }) },
  {
    route: 'PlayerProfile',
    userId: 'maya',
    text: 'Final overall position',
    getParams: () => ({ userId: 'maya' }),
  },
  { route: 'PlayerProfile', userId: 'maya', text: 'all seasons', getParams: () => ({ userId: 'ines' }) },
  {
    route: 'PlayerProfile',
    userId: 'olivia',
    text: 'Change class',
    getParams: () => ({ userId: 'alexandria' }),
  },
  { route: 'Away', userId: 'maya', text: 'Injured or travelling?', getParams: () => ({ userId: 'maya' }) },
  {
    route: 'SeasonStandings',
    userId: 'maya',
    text: /^Ranking$/,
    getParams: (backend) => getSeasonParams(backend, 'closed'),
  },
  { route: 'LadderEditor', userId: 'olivia', text: 'Class D' },
  { route: 'ClassLadder', userId: 'olivia', text: 'Maya Duarte', getParams: getClassParams },
  { route: 'UnplacedPlayers', userId: 'olivia', text: /^No class$/ },
  { route: 'Classes', userId: 'olivia', text: 'Class D' },
  { route: 'Seasons', userId: 'olivia', text: /^\d+ days left$/ },
  {
    route: 'SeasonForm',
    userId: 'olivia',
    text: 'Last day',
    getParams: (backend) => getSeasonParams(backend, 'active'),
  },
];
