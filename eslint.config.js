const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// A layer imports only from the layers listed after it.
const LAYERS = ['screens', 'components', 'hooks', 'context', 'services', 'domain'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `Imports run one way: ${LAYERS.join(' -> ')}.`,
}));

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/.venv/', '.local/', 'src/services/api/schema.d.ts'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.{ts,tsx}', 'src/domain/models.ts'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__'],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.ts'], from: ['./dev', './test'] }] },
      ],
    },
  },
  {
    // These files load modules lazily, as React Navigation's getComponent and jest.mock require.
    files: [
      'src/**/routes.ts',
      'src/navigation/TabNavigator.tsx',
      'dev/devServices.ts',
      'test/**',
      '**/*.test.{ts,tsx}',
    ],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*', '@expo*'] }],
    },
  },
]);
