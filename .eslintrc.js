const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx', '**/*.spec.ts'];

/** Forbids imports from the directories `from` in the directories `target`. */
function forbidImports(target, from) {
  return {target, from, message: 'Dependencies point from screens to services to the database.'};
}

const USER_INTERFACE = ['src/screens', 'src/components', 'src/context', 'src/navigation'];
const ZONES = [
  forbidImports(['src', 'App.tsx', 'index.js'], ['dev', 'e2e', 'model']),
  forbidImports(
    [...USER_INTERFACE, 'src/services', 'src/database', 'App.tsx'],
    ['src/platform/native'],
  ),
  forbidImports(['src/services', 'src/database', 'src/platform', 'src/utils'], USER_INTERFACE),
  forbidImports(['src/database', 'src/utils'], ['src/services']),
  forbidImports(['src/components'], ['src/screens']),
];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'dev/dist/', 'dev/public/', '.cache/', 'android/', 'ios/'],
  settings: {
    'import/extensions': ['.ts', '.tsx'],
    'import/ignore': ['node_modules'],
    'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    'import/resolver': {node: {extensions: ['.ts', '.tsx', '.js']}},
  },
  rules: {
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'react/react-in-jsx-scope': 'off',
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: TEST_FILES,
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
      },
    },
    {
      files: ['src/**', 'App.tsx', 'index.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'import/no-nodejs-modules': ['error', {allow: ['buffer']}],
        'import/no-restricted-paths': ['error', {zones: ZONES}],
        'no-restricted-globals': ['error', '__DEV__', 'document', 'window', 'crypto'],
        'no-restricted-properties': [
          'error',
          ...['toSorted', 'toReversed', 'toSpliced', 'groupBy', 'formatToParts'].map(property => ({
            ...(property === 'groupBy' && {object: 'Object'}),
            property,
            message: 'Hermes does not provide this on both phones.',
          })),
        ],
      },
    },
    {
      files: ['src/services/**', 'src/database/**', 'src/utils/**'],
      excludedFiles: TEST_FILES,
      rules: {'no-restricted-imports': ['error', 'react', 'react-native']},
    },
    {files: ['dev/**', 'e2e/**', 'model/**', ...TEST_FILES], env: {node: true, browser: true}},
  ],
};
