// West of UTC, so that a calendar date parsed as UTC shifts by a day and fails its test.
process.env.TZ = 'America/Los_Angeles';

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/scripts'],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/jestSetup.js'],
  testTimeout: 30_000,
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    'node_modules/(?!@react-native|react-native|@react-navigation|@shopify/flash-list|nativewind|standard-navigation|fast-check|pure-rand)',
  ],
};
