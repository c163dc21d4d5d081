import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

/** A server feature may import only those in the layers before its own. */
const SERVER_LAYERS = [
  ['db', 'http'],
  ['accounts'],
  ['blocks', 'gazetteer', 'notifications'],
  ['marketplaces', 'payouts', 'messages'],
  ['payments'],
  ['spaces'],
  ['search', 'bookings', 'requests'],
  ['earnings', 'checkouts'],
  ['reports', 'privacy'],
];

const featureZones = SERVER_LAYERS.slice(0, -1).map((layer, i) => ({
  target: layer.map((name) => `server/${name}`),
  from: SERVER_LAYERS.slice(i + 1).flatMap((later) => later.map((name) => `server/${name}`)),
}));

const packageZones = [
  { target: 'domain', from: ['server', 'mobile', 'demo', 'cli', 'testing'] },
  { target: 'server', from: ['mobile', 'demo', 'cli', 'testing'] },
  { target: 'mobile', from: ['server', 'demo', 'cli', 'testing'] },
  { target: ['demo', 'cli'], from: ['mobile', 'testing'] },
];

const TESTS = ['**/*.test.js', 'mobile/tests/**'];
const WORDY_PROPS = '/^(label|title|placeholder|hint|message|aria-label|accessibilityLabel)$/';

export default [
  { ignores: ['web', '.data', 'test-results', 'mobile/{android,ios,.expo}'] },
  js.configs.recommended,
  {
    languageOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    plugins: { import: importPlugin },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/default': 'error',
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
    },
  },
  {
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [...packageZones, ...featureZones] },
      ],
    },
  },
  { ignores: ['domain/**', 'mobile/**'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/**/*.js'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaFeatures: { jsx: true } },
      globals: {
        ...globals['shared-node-browser'],
        ...globals.commonjs,
        process: false,
        __DEV__: false,
      },
    },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },
  { files: ['mobile/**/*.web.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['mobile/*.config.js', 'mobile/tests/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['mobile/components/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'JSXText[value=/[A-Za-z]/]', message: 'Text belongs in locales/.' },
        {
          selector: `JSXAttribute[name.name=${WORDY_PROPS}] > Literal[value=/[A-Za-z]/]`,
          message: 'Text belongs in locales/.',
        },
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours belong in the theme.',
        },
      ],
    },
  },
];
