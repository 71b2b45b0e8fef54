const { builtinModules } = require('node:module');

const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescript = require('typescript-eslint');

const TYPESCRIPT = ['**/*.{ts,tsx}'];
const TESTS = ['**/*.test.*', 'tests/**', 'server/test/**', 'domain/test/**'];

// Each layer may import from those below it, never from those above.
const APP_LAYERS = [
  ['index.ts'],
  ['app'],
  ['components/pages'],
  ['components/layout'],
  ['components/common', 'services'],
  ['utils', 'locales', 'constants'],
];
const APP = APP_LAYERS.flat();

const upwardImports = APP_LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: APP_LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run one way: app, pages, layout, common and services, domain.',
}));

// The same for the server. Each folder may import only from those after it, so none form a cycle.
const SERVER_FOLDERS = [
  ...['routes', 'live', 'jobs'],
  ...[
    'earnings',
    'crew',
    'settings',
    'members',
    'looms',
    'styles',
    'gateways',
    'quality',
    'stoppages',
    'counts',
    'writes',
    'assignments',
    'schedule',
    'alerts',
    'history',
    'figures',
    'accounts',
    'notices',
  ].map((area) => `commands/${area}`),
  ...[
    'earnings',
    'crew',
    'reports',
    'floor',
    'alerts',
    'beams',
    'records',
    'figures',
    'gateways',
    'looms',
    'schedule',
    'settings',
    'accounts',
  ].map((area) => `queries/${area}`),
  ...['http', 'services.ts', 'senders', 'db', 'secrets.ts'],
];

const upwardServerImports = SERVER_FOLDERS.map((folder, index) => ({
  target: `server/src/${folder}`,
  from: 'server/src',
  except: SERVER_FOLDERS.slice(index).map((lower) => `./${lower}`),
  message: 'Server imports run down the list of folders in eslint.config.js.',
}));

const NO_EMPTY_CATCH = {
  selector: 'CatchClause > BlockStatement[body.length=0]',
  message: 'Handle the error, or let it through.',
};

const NO_SQL_TEXT = {
  selector: 'CallExpression:matches([callee.name="literal"], [callee.property.name="query"])',
  message: 'Use a model, or add a named statement to db/sql.',
};

const forbiddenImports = [
  ...upwardImports,
  {
    target: 'components/common',
    from: 'services',
    message: 'Common controls know nothing of the store or the network.',
  },
  { target: APP, from: 'server', message: 'The app and the server share only domain/.' },
  { target: 'server', from: APP, message: 'The app and the server share only domain/.' },
  { target: 'domain', from: [...APP, 'server'], message: 'The domain depends on neither side.' },
  {
    target: [...APP, 'server', 'domain'],
    from: ['dev', 'tests', 'server/test', 'domain/test'],
    message: 'Shipped code imports no dev tooling and no test support.',
  },
  ...upwardServerImports,
  {
    target: 'server/src/!(db)/**',
    from: 'server/src/db/sql/query.ts',
    message: 'Use a model, or add a named statement to db/sql.',
  },
  {
    target: 'server/src/queries',
    from: 'server/src/db/sql/write',
    message: 'A query only reads.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/.expo', '**/dist', 'android', 'ios', 'screenshots', '**/expo-env.d.ts']),
  expo,
  {
    rules: {
      'no-restricted-syntax': ['error', NO_EMPTY_CATCH],
    },
  },
  {
    files: ['server/src/**'],
    ignores: [...TESTS, 'server/src/db/**'],
    rules: { 'no-restricted-syntax': ['error', NO_EMPTY_CATCH, NO_SQL_TEXT] },
  },
  {
    files: ['server/src/queries/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        NO_EMPTY_CATCH,
        NO_SQL_TEXT,
        {
          selector:
            'CallExpression[callee.property.name=/^(create|bulkCreate|findOrCreate|update|upsert|save|increment|decrement|destroy|truncate)$/]',
          message: 'A query only reads.',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', __filename: 'readonly' } },
  },
  {
    files: TYPESCRIPT,
    extends: [typescript.configs.strict],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // RTK Query spells "no argument" as void, and React Navigation takes its routes by `extends`.
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      // The compiler checks these, and far sooner.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: TYPESCRIPT,
    ignores: [...TESTS, '*.config.ts'],
    languageOptions: {
      parserOptions: {
        project: ['server/tsconfig.json', 'dev/tsconfig.json', 'tsconfig.json'],
        tsconfigRootDir: __dirname,
      },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/return-await': ['error', 'error-handling-correctness-only'],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: forbiddenImports }],
    },
  },
  {
    files: ['domain/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: builtinModules,
          patterns: [{ group: ['node:*'], message: 'The domain also runs on the phone.' }],
        },
      ],
    },
  },
]);
