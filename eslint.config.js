const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer may import only from the layers after it. */
const LAYERS = ['app', 'components', 'src/hooks', 'context', 'src/data', 'src/utils'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./${upperLayer}`),
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
}));
const toolingZone = {
  target: [...LAYERS, 'server', 'scripts', 'index.tsx', 'AppRoot.tsx'].map((path) => `./${path}`),
  from: ['./dev', './tests', './benchmarks'],
  message: 'The release must build without dev/, tests/ and benchmarks/.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/*.generated.js', 'test-results/', 'playwright-report/']),
  expoConfig,
  {
    rules: {
      // The type checker reports these faults, and the rules parse every imported package to find them.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, toolingZone] }],
    },
  },
  {
    files: ['src/utils/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^(react|expo|node:)', message: 'src/utils is pure TypeScript: no React, Expo or I/O.' }],
        },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
]);
