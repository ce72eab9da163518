const appConfig = {
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/cancelPendingTimeouts.ts', '<rootDir>/test/setup.ts'],
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/test'],
};

module.exports = {
  // Jest's default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  testTimeout: 90_000,
  projects: [
    // The rules import no React Native, so they skip its set-up.
    { displayName: 'domain', roots: ['<rootDir>/src/domain'] },
    {
      ...appConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testMatch: ['**/*.test.{ts,tsx}'],
      testPathIgnorePatterns: ['/src/domain/'],
    },
    // Screens, components and native adapters run under both presets.
    {
      ...appConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['**/src/{screens,components,services}/**/*.test.tsx'],
    },
  ],
};
