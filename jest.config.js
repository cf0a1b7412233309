const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  '@expo',
  'fast-check',
  'pure-rand',
  'immer',
  'react-redux',
  'standard-navigation',
];

const transformIgnorePatterns = [`/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`];

// These tests and those in dev/ and redux/ render nothing, so they run once, without React Native's environment.
const LOGIC_TEST_GLOBS = ['**/src/features/*/{listing,parsing,search,text}/*.test.js', '**/*.property.test.js'];

const logicProject = {
  displayName: 'logic',
  roots: ['<rootDir>/dev', '<rootDir>/redux', '<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/{dev,redux}/**/*.test.js', ...LOGIC_TEST_GLOBS],
  transformIgnorePatterns,
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.js', ...LOGIC_TEST_GLOBS.map((glob) => `!${glob}`)],
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/setupJest.js'],
    transformIgnorePatterns,
  };
}

module.exports = {
  projects: [logicProject, ...['ios', 'android'].map(createPlatformProject)],
  globalSetup: '<rootDir>/scripts/packCatalog.cjs',
  maxWorkers: '100%',
  testTimeout: 120_000,
};
