const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@?firebase',
  '@shopify/flash-list',
  'gifted-charts-core',
  'marked',
  'stemmer',
  'react-error-boundary',
];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test/native'],
  testMatch: ['**/*.test.{js,jsx}'],
  // The article renderer has no platform-specific code, so its hundreds of cases run under one preset.
  testPathIgnorePatterns: platform === 'android' ? ['guide.test.jsx'] : [],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/native/support/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
});

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };
