const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };

const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@?expo',
  '@notifee',
  '@shopify/flash-list',
  'standard-navigation',
];

/** Domain, service and build tests, which need no React Native environment. */
const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/test/**/*.test.ts'],
  testPathIgnorePatterns: ['<rootDir>/test/(adapters|screens)/'],
  transform: { '\\.tsx?$': ['babel-jest', { caller: { name: 'metro', isNodeEnv: true } }] },
  moduleNameMapper,
};

const androidProject = {
  displayName: 'android',
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/test/adapters/**/*.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  moduleNameMapper,
};

const screensProject = {
  ...androidProject,
  displayName: 'screens',
  testMatch: ['<rootDir>/test/screens/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/screens/setup.ts'],
};

module.exports = {
  projects: [nodeProject, androidProject, screensProject],
  // Jest's default leaves one core idle, which is half of a 2-core machine.
  maxWorkers: 2,
  // The first screen test transforms React Native on a cold cache.
  testTimeout: 180_000,
};
