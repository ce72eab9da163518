const sharedConfig = {
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/cancelPendingTimeouts.ts', '<rootDir>/test/setup.ts'],
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
};

// Screen tests (*.test.tsx) run under both presets; other tests run once.
module.exports = {
  // Jest's default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  testTimeout: 90_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.{ts,tsx}'],
    },
    {
      ...sharedConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['**/*.test.tsx'],
    },
  ],
};
