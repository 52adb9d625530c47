const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
  testMatch: ['**/*.test.js'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/jest/mockNativeModules.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/test/jest/setup.js'],
  moduleNameMapper: {
    // The "react-native" export condition selects browser builds, which do not work in Node.
    '^axios$': require.resolve('axios'),
    '^yaml$': require.resolve('yaml'),
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|@react-navigation|expo|@expo|standard-navigation|color))',
    '/node_modules/@react-native/babel-preset/',
  ],
});

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
};
