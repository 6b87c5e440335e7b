const sharedOptions = {
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFilesAfterEnv: ['<rootDir>/test/screens/support/setup.js'],
};

export default {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      preset: 'jest-expo/ios',
      testMatch: ['<rootDir>/test/screens/**/*.test.js'],
    },
    {
      ...sharedOptions,
      preset: 'jest-expo/android',
      testMatch: ['<rootDir>/test/screens/native/*.test.js'],
    },
  ],
};
