const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Layers of src/, from top to bottom. A module imports only from its own layer and those below. */
const LAYERS = [['app'], ['features'], ['components', 'hooks'], ['lib', 'constants', 'locales']];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map((name) => `./src/${name}`),
  from: LAYERS.slice(0, index + 1).flatMap((names) => names.map((name) => `./src/${name}`)),
  message: 'Imports go in one direction: app → features → components, hooks → lib, constants, locales.',
}));

const toolingZone = {
  target: './src',
  from: ['./dev', './test', './e2e', './server'],
  message: 'Application source must not depend on development, test or server code.',
};

/** Expo's TypeScript configuration lists only .ts and .tsx files; the scripts are .mts. */
const expoConfigWithScripts = expoConfig.map((config) =>
  config.files?.includes('**/*.ts') ? { ...config, files: [...config.files, '**/*.mts'] } : config,
);

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    'android',
    'ios',
    'playwright-report',
    '**/*.generated.ts',
  ]),
  expoConfigWithScripts,
  { settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } } },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // TypeScript reports these, and the rules parse every imported package to do the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, toolingZone] }],
      'max-lines': ['error', 300],
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'navigator', 'location', 'localStorage', 'sessionStorage'].map((name) => ({
          name,
          message: 'DOM globals do not exist on a phone.',
        })),
        { name: '__DEV__', message: 'Pass development behavior in through Services, from dev/entry.tsx.' },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Alert', property: 'alert', message: 'Use ConfirmSheet or showToast.' },
        {
          object: 'router',
          property: 'push',
          message: 'Use router.navigate, which opens a screen once on a double tap.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[property.name="NODE_ENV"]',
          message: 'Pass development behavior in through Services, from dev/entry.tsx.',
        },
      ],
    },
  },
]);
