const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src', '<rootDir>/testing/jest'],
  testMatch: ['<rootDir>/src/**/*.spec.js'],
  resolver: 'react-native-worklets/jest/resolver.js',
  // As Metro does. Worklets cannot be made from the compiled copy.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transformIgnorePatterns: [
    // Paper comes compiled, and is large.
    '/node_modules/(?!react-native(?!-paper)|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom)',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '<rootDir>/testing/jest/fakeDevice.js'],
  setupFilesAfterEnv: ['<rootDir>/testing/jest/aroundEachTest.js'],
  cacheDirectory: '<rootDir>/.cache/jest',
});

export default {
  projects: [project('ios'), project('android')],
  // Two workers keep both platforms going even on two cores, where jest would choose one.
  maxWorkers: 2,
  // The first test of a run also compiles React Native.
  testTimeout: 300_000,
  watchman: false,
  verbose: true,
};
