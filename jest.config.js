// Keeps Node's Request, Response and FormData, which the fake server reads.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = {
  // The first test of a run transforms the whole route tree.
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: ['<rootDir>/test/**/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/server/.venv', '<rootDir>/dev/package.json'],
    setupFiles: ['<rootDir>/test/support/mockNativeModules.js'],
  })),
};
