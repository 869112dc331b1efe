// Packages that ship JSX, Flow or ES modules only.
const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@notifee',
  '@shopify/flash-list',
  'standard-navigation',
  'temporal-',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/{app,phone,test/app}/**/*.test.{ts,tsx}'],
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/test/app/support/hermes.ts',
    '<rootDir>/test/app/support/native-modules.ts',
    '<rootDir>/test/app/support/phone-libraries.ts',
  ],
  clearMocks: true,
  // A cold run compiles each screen inside the first test that opens it.
  testTimeout: 120_000,
};
