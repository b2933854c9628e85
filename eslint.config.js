import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const DOMAIN = 'functions/domain';

// Each shipped directory, with the other directories that it may import.
const ALLOWED_IMPORTS = {
  app: ['components', 'hooks', 'context', 'constants', 'utils', 'content', 'assets', DOMAIN],
  components: ['context', 'constants', 'utils', 'content', 'assets', DOMAIN],
  hooks: ['context', 'firebase', 'device', 'constants', 'utils', 'content', DOMAIN],
  context: [],
  firebase: ['utils', DOMAIN],
  device: ['constants', 'utils', DOMAIN],
  constants: ['assets'],
  utils: ['content', DOMAIN],
  content: [],
  functions: [],
  [DOMAIN]: [],
};

const importZones = Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) => ({
  target: `./${directory}`,
  from: '.',
  except: [directory, 'node_modules', 'functions/node_modules', ...allowedDirectories].map(
    (path) => `./${path}`,
  ),
}));

const restrictPackages = (regex, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
});

const NON_PORTABLE_METHODS = ['toSorted', 'groupBy'].map((property) => ({
  property,
  message: 'Not available in every Hermes version.',
}));

const VIEW_FILES = ['{app,components,hooks,context,device,constants,utils}/**'];

export default defineConfig([
  globalIgnores(['**/.build/', '**/.expo/']),
  expoConfig,
  {
    files: ['**/*.{js,jsx,cjs}'],
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    settings: { 'import/ignore': ['node_modules', '\\.(json|png|ttf)$'] },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'max-lines': ['error', 250],
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-default-export': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...importZones, { target: './index.js', from: ['./dev', './test'] }] },
      ],
    },
  },
  { files: ['**/*.config.js'], rules: { 'import/no-default-export': 'off' } },
  {
    files: VIEW_FILES,
    rules: restrictPackages('^@?firebase', 'Only firebase/ imports the Firebase client SDK.'),
  },
  {
    files: [...VIEW_FILES, 'firebase/**', 'index.js'],
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'sessionStorage',
        'location',
        'navigator',
      ],
      'no-restricted-properties': ['error', ...NON_PORTABLE_METHODS],
    },
  },
  {
    files: [`${DOMAIN}/**`],
    rules: {
      ...restrictPackages(
        '^(@?firebase|react|expo|node:)',
        'The domain runs in both the app and the server.',
      ),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take `now` as a parameter.' },
        ...NON_PORTABLE_METHODS,
      ],
    },
  },
  { files: ['{functions,dev,test}/**', '*.config.*'], languageOptions: { globals: globals.node } },
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
]);
