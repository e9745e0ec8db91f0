const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// Imports point one way: a layer may import only the layers after it.
const LAYERS = ['app', 'components', 'hooks', 'services', 'types'];
const SHARED_DIRECTORIES = ['constants', 'locales', 'config'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'scripts'];
const TEST_FILES = ['**/__tests__/**', 'test/**'];

const FRAMEWORK_PACKAGES = {
  regex: '^(react$|react-|expo$|expo-|expo/|@expo|@react-|@shopify/)',
  allowTypeImports: true,
  message: 'This directory is plain TypeScript: take the capability as a parameter.',
};

function restrictImports(files, forbiddenDirectories, packagePatterns = []) {
  const patterns = [
    {
      regex: `^@/(${forbiddenDirectories.join('|')})(/|$)`,
      message: 'This import points against the layer order in docs/architecture.md.',
    },
    { regex: '^\\.\\./', message: 'Use the @/ alias to import from another directory.' },
    ...packagePatterns,
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] },
  };
}

function restrictLayer(layer, packagePatterns) {
  const higherLayers = LAYERS.slice(0, LAYERS.indexOf(layer));
  const forbiddenDirectories = [...higherLayers, 'adapters', ...TOOLING_DIRECTORIES];
  return restrictImports([`${layer}/**/*.{ts,tsx}`], forbiddenDirectories, packagePatterns);
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/artifacts/', 'android/', 'ios/', 'functions/lib/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Hand stand-ins in from dev/.' }],
    },
  },
  {
    // The type checker reports these, and each rule parses every imported module again.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  restrictLayer('app'),
  restrictLayer('components'),
  restrictLayer('hooks'),
  restrictLayer('services', [FRAMEWORK_PACKAGES]),
  restrictLayer('types', [FRAMEWORK_PACKAGES]),
  restrictImports(
    SHARED_DIRECTORIES.map((directory) => `${directory}/**/*.ts`),
    ['app', 'components', 'hooks', 'services', 'adapters', ...TOOLING_DIRECTORIES],
    [FRAMEWORK_PACKAGES],
  ),
  restrictImports(['adapters/**/*.{ts,tsx}'], ['app', 'components', 'hooks', ...TOOLING_DIRECTORIES]),
  restrictImports(['index.ts'], TOOLING_DIRECTORIES),
]);
