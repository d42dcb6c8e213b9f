const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier/flat');

// A layer may import only from the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'theme',
  'store',
  'services',
  'types',
];

const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `./src/${above}`),
}));

const restrictedImports = [
  {
    name: 'react-native',
    importNames: ['Pressable', 'TouchableOpacity', 'Text', 'Alert'],
    message: 'Use Touchable, ScaledText or the store’s askToConfirm.',
  },
  { name: 'zod', message: 'Import zod/v3, which is a seventh of the size.' },
  { name: 'lucide-react-native', allowTypeImports: true, message: 'Import icons one by one.' },
  { name: 'zustand/middleware', message: 'Its import.meta leaves the web build blank.' },
];

module.exports = defineConfig([
  { ignores: ['**/dist', 'build', '**/.expo', 'coverage', 'test-results'] },
  expo,
  prettier,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['*.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['src/__tests__/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: upwardImports }],
      'no-restricted-imports': ['error', { paths: restrictedImports }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/services/**'],
    rules: {
      'no-restricted-imports': ['error', { paths: [...restrictedImports, 'react', 'zustand'] }],
    },
  },
]);
