const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@gluestack-ui',
  '@gorhom',
  '@shopify/flash-list',
];

const PHONE_TEST_DIRECTORIES = ['screens', 'components', 'device'];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: PHONE_TEST_DIRECTORIES.map((name) => `<rootDir>/test/${name}/**/*.test.ts?(x)`),
    resolver: 'react-native-worklets/jest/resolver.js',
    transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeMocks.tsx'],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testPathIgnorePatterns: PHONE_TEST_DIRECTORIES.map((name) => `<rootDir>/test/${name}/`),
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
