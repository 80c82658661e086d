// Keeps Node's Request, Response and FormData, which the fake server reads.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function defineProject(platform, testDirectory) {
  return {
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    testMatch: [`<rootDir>/${testDirectory}/**/*.test.js`],
    modulePathIgnorePatterns: ['<rootDir>/server/.venv'],
    setupFiles: ['<rootDir>/test/support/mockNativeModules.js'],
  };
}

module.exports = {
  // The first test of a run transforms the whole route tree.
  testTimeout: 120_000,
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
  // Only screens differ by platform, so the other tests run once.
  projects: [defineProject('ios', 'test'), defineProject('android', 'test/screens')],
};
