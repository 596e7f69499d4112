import javascript from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const developmentImports = {
  regex: '(^|/)(dev|test|benchmark)/',
  message: 'Production source must not import from dev/, test/ or benchmark/.',
};
const featureImports = {
  regex: '/features/',
  message: 'Shared modules must not import values from a feature.',
  allowTypeImports: true,
};

export default defineConfig(
  { ignores: ['dist', '.local'] },
  javascript.configs.recommended,
  typescript.configs.recommended,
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
    ignores: ['**/*.test.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns: [developmentImports] }],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[property.name="NODE_ENV"]',
          message: 'Entry points hand in dependencies; source must not branch on NODE_ENV.',
        },
      ],
    },
  },
  {
    files: ['src/{db,http,text,integrations}/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [developmentImports, featureImports] },
      ],
    },
  },
);
