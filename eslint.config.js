const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A directory imports only from the directories after it.
const LAYERS = ['dev', 'app', 'components', 'hooks', 'context', 'services', 'utils'];

const RESTRICTED_PATHS = [
  { name: 'date-fns', message: 'Import by subpath: Metro does not remove unused exports.' },
  { name: 'date-fns-tz/formatInTimeZone', message: 'It imports all of date-fns. Use utils/dates.' },
  { name: '@expo/vector-icons', message: 'Use components/common/Icon.' },
  { name: 'react-native', importNames: ['Alert'], message: 'Use ConfirmSheet or showToast.' },
];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', '**/.venv', 'services/api/generated', 'test-results'] },
  expoConfig,
  {
    rules: {
      // tsc reports these, and the rules parse every imported package again.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'no-nested-ternary': 'error',
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  // Playwright reads a fixture's dependencies from its destructuring pattern, which can be empty.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': 'off' } },
  { files: ['*.js', 'dev/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**', 'e2e/**', 'jest/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  ...LAYERS.slice(1).map((layer, index) => ({
    files: [`${layer}/**`],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: RESTRICTED_PATHS,
          patterns: ['../*', ...LAYERS.slice(0, index + 1).map((name) => `@/${name}/*`)],
        },
      ],
    },
  })),
]);
