const createTabCase = (screen, text, params) => ({
  route: 'Tabs',
  userId: 'noah',
  text,
  getParams: async () => ({ screen: 'Guide', params: { screen, params } }),
});

export const screenCases = [
  createTabCase('GuideHome', 'Three taps to the ruling'),
  createTabCase('GuideSection', 'Court and equipment', { section: 'rules' }),
  createTabCase('Glossary', 'Ad out'),
  createTabCase('WhosePoint', 'What was it about?'),
  createTabCase('Situations', 'It was served underarm', { groupId: 'serve' }),
  createTabCase('Ruling', 'Let: replay the point', { situationId: 'stray-ball' }),
  {
    route: 'GuideArticle',
    userId: 'maya',
    text: 'In short',
    getParams: async () => ({ articleId: 'court-and-net' }),
  },
  { route: 'LearnToScore', userId: 'maya', text: /Love–all/ },
];
