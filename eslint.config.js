import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const APP_DIRECTORIES = [
  'app',
  'components',
  'constants',
  'contexts',
  'hooks',
  'locales',
  'services',
  'stores',
  'utils',
];
const TOOLING_DIRECTORIES = ['dev', 'test', 'bench'];

// Files in `target` may not import from `from`. docs/architecture.md draws the same layers.
const IMPORT_ZONES = [
  { target: [...APP_DIRECTORIES, 'index.js'], from: ['server', ...TOOLING_DIRECTORIES] },
  { target: ['server'], from: [...APP_DIRECTORIES, ...TOOLING_DIRECTORIES] },
  { target: ['rules'], from: [...APP_DIRECTORIES, 'server', ...TOOLING_DIRECTORIES] },
  { target: ['scripts'], from: ['dev'] },
  { target: ['components', 'contexts'], from: ['app'] },
  { target: ['hooks', 'stores'], from: ['app', 'components'] },
  {
    target: ['services', 'utils', 'constants', 'locales'],
    from: ['app', 'components', 'contexts', 'hooks', 'stores'],
  },
  { target: ['server/gateways', 'server/db'], from: ['server/features', 'server/http'] },
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'test-results', 'playwright-report']),
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    // This resolver understands package `exports`; the project itself has no TypeScript.
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: ['error', 'smart'],
      'prefer-const': 'error',
      'no-empty': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: [`{${APP_DIRECTORIES.join(',')}}/**`],
    rules: {
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmSheet.' },
        { name: 'lodash', message: 'Import one function by path, such as lodash/debounce.' },
      ],
    },
  },
  {
    files: ['{app,components}/**'],
    rules: {
      'react/jsx-no-literals': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/]',
          message: 'Colours belong in constants/colors.js.',
        },
      ],
    },
  },
  {
    files: ['{server,dev,test,bench,scripts}/**', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  { files: ['test/screens/**'], languageOptions: { globals: globals.jest } },
  // Playwright's fixture callback is named `use`, which this rule mistakes for React's hook.
  { files: ['test/browser/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
