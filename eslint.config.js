import { fixupConfigRules } from '@eslint/compat';
import js from '@eslint/js';
import reactNative from '@react-native/eslint-config/flat';
import importX, { createNodeResolver } from 'eslint-plugin-import-x';
import globals from 'globals';

// A folder's logic may import only the folders before it.
const SERVER_LAYERS = [
  'db',
  'jobs',
  'live',
  'media',
  'places',
  'accounts',
  'people',
  'search',
  'listings',
  'chat',
  'moderation',
  'workflows',
  'demo',
];

const forbid = (target, from, message) => ({ target, from, message });

const SIDES = [
  forbid('./rules', ['./app', './server'], 'Rules stand alone.'),
  forbid('./server', './app', 'The server never imports the app.'),
  forbid('./app', './server', 'The app never imports the server.'),
];
const SERVER_ORDER = SERVER_LAYERS.slice(0, -1).map((layer, index) =>
  forbid(
    `./server/${layer}`,
    SERVER_LAYERS.slice(index + 1).map(later => `./server/${later}`),
    'Logic imports only earlier folders; see docs/architecture.md.',
  ),
);
const APP_ORDER = [
  forbid('./app/components', './app/service', 'Screens go through hooks.'),
  forbid('./app/hooks', './app/components', 'Hooks draw nothing.'),
  forbid(
    ['./app/service', './app/device', './app/context', './app/utils'],
    ['./app/components', './app/hooks'],
    'Lower folders never import screens or hooks.',
  ),
];

const directions = (...zones) => ({
  'import-x/no-restricted-paths': [
    'error',
    { basePath: import.meta.dirname, zones: zones.flat() },
  ],
});

export default [
  { ignores: ['dist', 'data', 'app/android', 'app/ios', 'e2e/output'] },
  js.configs.recommended,
  ...fixupConfigRules(reactNative)
    // The preset's TypeScript part needs a type checker, which is not used here.
    .filter(config => !config.files?.some(glob => glob.includes('.ts')))
    .map(config => ({
      ...config,
      files: (config.files ?? ['**/*.js']).map(glob => ['app/**', glob]),
    })),
  {
    files: ['app/**/*.js'],
    languageOptions: {
      parserOptions: {
        babelOptions: {
          cwd: `${import.meta.dirname}/app`,
          configFile: `${import.meta.dirname}/app/babel.config.js`,
        },
      },
    },
  },
  {
    plugins: { 'import-x': importX },
    settings: { 'import-x/resolver-next': [createNodeResolver()] },
    rules: {
      'no-undef': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      ...directions(SIDES, SERVER_ORDER, APP_ORDER),
    },
  },
  {
    files: ['server/**/*{routes,Routes}.js', '**/*.test.js', 'app/testing/**'],
    rules: directions(SIDES),
  },
  {
    files: [
      '{server,scripts,e2e,bench}/**',
      '**/*.test.js',
      '*.js',
      '**/*.mjs',
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['app/web/**', 'app/**/*.web.js', 'e2e/**', 'server/**/public/**'],
    languageOptions: { globals: globals.browser },
  },
];
