export default {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.js'],
    testEnvironment: '<rootDir>/test/environment.cjs',
    setupFiles: ['<rootDir>/test/setup.js'],
  })),
};
