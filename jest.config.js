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

const createProject = (platform, testMatch) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  // Selects the `.ios.js` or `.android.js` files of React Native and its libraries.
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  testMatch,
  transform: { '^.+\\.(js|ts|tsx)$': '<rootDir>/test/app/support/transformer.cjs' },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/test/app/support/hermes.ts',
    '<rootDir>/test/app/support/native-modules.ts',
    '<rootDir>/test/app/support/phone-libraries.ts',
  ],
  clearMocks: true,
});

module.exports = {
  projects: [
    createProject('ios', ['<rootDir>/{app,phone,test/app}/**/*.test.{ts,tsx}']),
    // Only the tests whose code path depends on the platform run a second time.
    createProject('android', ['<rootDir>/test/app/{screens,platform}.test.ts']),
  ],
  // `npm test` runs the other suites at the same time.
  maxWorkers: '50%',
  // A cold run compiles each screen inside the first test that opens it.
  testTimeout: 120_000,
};
