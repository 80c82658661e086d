const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

module.exports = defineConfig([
  globalIgnores(['**/.expo/', '**/dist/', 'server/', 'services/api/schema.d.ts', 'test-results/']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    ignores: ['dev/**', 'test/**', '*.config.js'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: ['**/dev/**', '**/test/**'], message: 'A release excludes these.' }],
        },
      ],
    },
  },
  {
    files: ['test/**', '**/*.config.js', '.ci/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
