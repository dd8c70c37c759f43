const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TOOLING_DIRECTORIES = ['dev', 'test', 'scripts', 'server'];

/** Forbids the files in `directories` to import from `forbiddenDirectories` or from any tooling directory. */
function restrictImports(directories, forbiddenDirectories, forbiddenPackages = []) {
  const directoryPattern = [...forbiddenDirectories, ...TOOLING_DIRECTORIES].join('|');
  const patterns = [
    { regex: `^@/(${directoryPattern})/`, message: 'Imports point one way: see docs/architecture.md.' },
    { regex: '^\\.\\./', message: 'Import from another directory through the @/ alias.' },
    ...forbiddenPackages.map((regex) => ({ regex, message: 'Services are free of React and of native modules.' })),
  ];
  return {
    files: directories.map((directory) => `${directory}/**/*.{ts,tsx}`),
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.cache', '**/.expo', '**/target', 'android', 'dev/public', 'types/generated']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    plugins: { '@typescript-eslint': typescriptEslint.plugin },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // TypeScript checks these, faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'server/test/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  restrictImports(['app'], ['device', 'modules']),
  restrictImports(['components'], ['app', 'device', 'modules']),
  restrictImports(['hooks'], ['app', 'components', 'device', 'modules']),
  restrictImports(['device'], ['app', 'components', 'hooks']),
  restrictImports(
    ['services'],
    ['app', 'components', 'hooks', 'device', 'modules'],
    ['^(react|expo|@expo/|@notifee/)'],
  ),
  restrictImports(['types', 'constants', 'locales', 'utils'], ['app', 'components', 'hooks', 'services', 'device']),
]);
