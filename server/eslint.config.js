import { readdirSync } from 'node:fs';
import { URL } from 'node:url';

import javascript from '@eslint/js';
import { defineConfig } from 'eslint/config';
import importSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

/** From the bottom up. A feature imports only from lower layers, so features form no cycle. */
const FEATURE_LAYERS = [
  ['account', 'health', 'lexicon', 'lyric-files'],
  ['annotation', 'auth', 'mutations', 'purchases'],
  ['playlists', 'settings', 'songs'],
  ['dictionary', 'grammar', 'media', 'tutor'],
  ['examples', 'reports', 'vocab'],
  ['editor', 'sync'],
  ['requests', 'song-import'],
];

const developmentImports = {
  regex: '(^|/)(dev|test|benchmark)/',
  message: 'Production source must not import from dev/, test/ or benchmark/.',
};
const featureImports = {
  regex: '/features/',
  message: 'Shared modules must not import values from a feature.',
  allowTypeImports: true,
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [developmentImports, ...patterns] }],
    },
  };
}

function restrictFeatureImports(feature) {
  const layerIndex = FEATURE_LAYERS.findIndex((layer) => layer.includes(feature));
  if (layerIndex < 0) throw new Error(`Add feature "${feature}" to FEATURE_LAYERS in eslint.config.js`);
  const higherImports = {
    regex: `^\\.\\./(${FEATURE_LAYERS.slice(layerIndex).flat().join('|')})/`,
    message: 'A feature imports only from the layers below it in FEATURE_LAYERS.',
  };
  return restrictImports([`src/features/${feature}/*.ts`], [higherImports]);
}

export default defineConfig(
  { ignores: ['dist', '.local'] },
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': ['error', { groups: [['^node:'], ['^@?\\w'], ['^\\.']] }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      'no-duplicate-imports': 'error',
    },
  },
  {
    files: ['{src,dev,benchmark,scripts}/**/*.ts'],
    ignores: ['**/*.test.ts'],
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      eqeqeq: 'error',
    },
  },
  {
    files: ['src/**/*.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[property.name="NODE_ENV"]',
          message: 'Entry points hand in dependencies; source must not branch on NODE_ENV.',
        },
      ],
    },
  },
  restrictImports(['src/**/*.ts'], []),
  restrictImports(['src/{db,http,integrations,text,workers}/**/*.ts'], [featureImports]),
  readdirSync(new URL('src/features', import.meta.url)).map(restrictFeatureImports),
);
