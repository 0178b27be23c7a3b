import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const APP = ['index.js', 'App.js', 'src/**/*.js', 'rules/**/*.js'];
const TESTS = ['**/*.test.js', '**/*.spec.js'];

// A folder of src/ may import those in the rows below its own, and those that BESIDE gives it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['stores'],
  ['sync', 'api'],
  ['device'],
  ['utils', 'constants'],
];
const BESIDE = { components: ['hooks'], sync: ['api'], utils: ['constants'], constants: ['utils'] };

const layerZones = LAYERS.flatMap((row, depth) =>
  row.map((folder) => ({
    target: `src/${folder}`,
    from: LAYERS.slice(0, depth + 1)
      .flat()
      .filter((other) => other !== folder && !BESIDE[folder]?.includes(other))
      .map((other) => `src/${other}`),
    message: 'Imports run one way: see LAYERS in eslint.config.js.',
  })),
).filter(({ from }) => from.length > 0);

// The rule looks at the file an import resolves to, so aliases and relative paths are held alike.
const IMPORT_ZONES = [
  ...layerZones,
  { target: 'rules', from: ['src', 'server'], message: 'The shared rules stand alone.' },
  { target: ['src', 'App.js', 'index.js'], from: 'server', message: 'Share code through rules/.' },
  { target: 'server', from: 'src', message: 'Share code through rules/.' },
  {
    target: ['src', 'rules', 'server'],
    from: ['testing', 'scripts', 'e2e'],
    message: 'For tests and tools only.',
  },
];

// Node and Chromium have all of these, so no test would catch a use.
const onHermes = { message: 'Hermes, the engine on phones, lacks this or has only part of it.' };
const HERMES_LACKS = [
  ...[
    'RelativeTimeFormat',
    'PluralRules',
    'ListFormat',
    'DisplayNames',
    'Segmenter',
    'DurationFormat',
    'Locale',
  ].map((property) => ({ object: 'Intl', property })),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'globalThis', property: 'crypto' },
  ...['toSorted', 'formatToParts', 'formatRange'].map((property) => ({ property })),
];
const NAMED_ZONE = {
  selector:
    ':matches(CallExpression, NewExpression)[callee.property.name=/^(DateTimeFormat|toLocale\\w*String)$/] > ObjectExpression > Property[key.name="timeZone"]',
  ...onHermes,
};

const COLOUR = '/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|#[0-9a-f]{6}\\b|\\b(rgb|hsl)a?\\(/i';
const COLOUR_NAME = 'Literal[value=/^(?!transparent$|none$)[a-z]+$/]';
const COLOUR_LITERAL = {
  selector: [
    `Literal[value=${COLOUR}]`,
    `TemplateElement[value.raw=${COLOUR}]`,
    `Property[key.name=/^color$|Color$/] > ${COLOUR_NAME}`,
    `JSXAttribute[name.name=/^(color|fill|stroke)$|Color$/] > ${COLOUR_NAME}`,
  ].join(', '),
  message: 'Colours come from src/constants/theme.js.',
};

export default defineConfig([
  globalIgnores(['dist', '.cache', '.data', '.expo', 'test-results', 'android', 'ios']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: { 'import/resolver': { typescript: { project: 'jsconfig.json' } } },
    rules: {
      'no-console': 'error',
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    ignores: APP,
    languageOptions: { globals: globals.node },
    // These are about React and Expo's bundler, which code that runs in Node never meets.
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-env-var-destructuring': 'off',
      'expo/no-dynamic-env-var': 'off',
    },
  },
  { files: TESTS, languageOptions: { globals: globals.node } },
  { files: ['**/*.spec.js', 'testing/**', 'jest.*'], languageOptions: { globals: globals.jest } },
  {
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: APP,
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', { name: 'crypto', ...onHermes }],
      'no-restricted-properties': ['error', ...HERMES_LACKS.map((lack) => ({ ...lack, ...onHermes }))],
      'no-restricted-syntax': ['error', NAMED_ZONE, COLOUR_LITERAL],
      'import/no-nodejs-modules': 'error',
    },
  },
  { files: ['src/constants/theme.js'], rules: { 'no-restricted-syntax': 'off' } },
  {
    files: ['src/sync/**', 'rules/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo|zustand)($|[-/])',
              message: 'This code also runs in plain Node: pass in what it needs.',
            },
          ],
        },
      ],
    },
  },
]);
