const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/__tests__/**', '**/*.{test,spec}.{ts,tsx}', 'src/testing/**'];
const DIRECTION_MESSAGE =
  'Imports go one way: navigation -> features -> sync, api, services, components -> domain, theme.';

const DEV_CODE_PATTERN = {
  regex: '^(\\.\\.?/)+(src/)?(dev|e2e|bench|integration|scripts|testing)(/|$)',
  message: 'Production code must not import development or test code.',
};
const BUNDLE_SIZE_PATHS = [
  {
    name: 'date-fns',
    allowTypeImports: true,
    message: 'Import date-fns/<function>. Metro bundles every module that the root exports.',
  },
  {
    name: '@hookform/resolvers/valibot',
    message: 'Use standardSchemaResolver. This resolver bundles a second copy of valibot.',
  },
];
const PLATFORM_PATTERN = {
  regex: '^@?(react|expo)',
  message: 'Domain code must not depend on React, React Native or Expo.',
};
const BASE_LAYER_PATTERNS = [
  forbidImports('features', 'sync', 'services', 'components'),
  forbidValueImports('navigation', 'store', 'api'),
];

/** Returns a pattern that rejects relative imports of the given directories of src/. */
function forbidImports(...directories) {
  return { regex: `^(\\.\\./)+(${directories.join('|')})(/|$)`, message: DIRECTION_MESSAGE };
}

function forbidValueImports(...directories) {
  return { ...forbidImports(...directories), allowTypeImports: true };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: BUNDLE_SIZE_PATHS, patterns: [DEV_CODE_PATTERN, ...patterns] },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores([
    '{.cache,android,dist,ios,playwright-report,server,test-results}/',
    '**/.expo/',
    'src/api/generated.ts',
  ]),
  expoConfig,
  {
    // TypeScript reports the same errors, and these rules parse every imported module again.
    rules: {
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // These files run in Node, where `process.env` is an ordinary object.
    files: ['{bench,dev/stack,e2e,integration,scripts}/**'],
    rules: { 'expo/no-dynamic-env-var': 'off' },
  },
  restrictImports(['index.ts', 'src/**'], []),
  restrictImports(['src/features/**'], [forbidValueImports('navigation')]),
  restrictImports(
    ['src/{sync,api}/**'],
    [forbidImports('features'), forbidValueImports('navigation')],
  ),
  restrictImports(
    ['src/{services,components}/**'],
    [forbidImports('features'), forbidValueImports('navigation', 'store')],
  ),
  restrictImports(['src/theme/**'], BASE_LAYER_PATTERNS),
  restrictImports(['src/domain/**'], [...BASE_LAYER_PATTERNS, PLATFORM_PATTERN]),
]);
