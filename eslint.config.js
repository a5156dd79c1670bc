import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/test/**'];

/** For each product workspace, the other workspaces that its source may import. */
const ALLOWED_IMPORTS = {
  domain: [],
  server: ['domain'],
  mobile: ['domain'],
  web: ['domain', 'mobile'],
  backoffice: ['domain'],
};

function createImportBoundary([workspace, allowedWorkspaces]) {
  const forbiddenDirectories = [...Object.keys(ALLOWED_IMPORTS), 'dev', 'test'].map((directory) =>
    directory === workspace || allowedWorkspaces.includes(directory) ? `${directory}/test` : directory,
  );
  return {
    files: [`${workspace}/**`],
    ignores: TEST_FILES,
    rules: {
      'import-x/no-restricted-paths': [
        'error',
        { basePath: import.meta.dirname, zones: [{ target: workspace, from: forbiddenDirectories }] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/test-results/', 'mobile/{android,ios}/', 'web/public/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] })],
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'import-x/no-cycle': 'error',
      'import-x/no-duplicates': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['*/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{mobile,web,backoffice}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    // Metro, Babel and Jest load these files as CommonJS.
    files: ['{mobile,web}/**/*.{js,cjs}'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly', process: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  Object.entries(ALLOWED_IMPORTS).map(createImportBoundary),
);
