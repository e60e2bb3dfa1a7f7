const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// A zone behind UTC exposes any date that passes through UTC.
process.env.TZ = 'America/Los_Angeles';

const SOURCE_PATTERN = '\\.[jt]sx?$';
const UNTRANSPILED_PACKAGES = '@shopify/flash-list|react-error-boundary|memoize-one';

/** Runs the whole app, compiled with React Compiler as in a release, on one platform's preset. */
function defineAppProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [transformer, options] = transform[SOURCE_PATTERN];
  const caller = { ...options.caller, supportsReactCompiler: true };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/acceptance/**/*.test.ts?(x)', '<rootDir>/src/services/*.test.ts'],
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '^(?!.*node_modules).*/src/.*\\.tsx?$': [transformer, { ...options, caller }] },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES}|`),
    ),
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupApp.ts'],
  };
}

module.exports = {
  // With a cold cache, the first test of a worker waits for React Native to be transformed.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
  projects: [
    {
      displayName: 'unit',
      testMatch: [
        '<rootDir>/src/{constants,db,domain,store,theme}/**/*.test.ts',
        '<rootDir>/tests/model/*.test.ts',
      ],
      testEnvironment: '<rootDir>/tests/support/TimeZoneEnvironment.js',
      transform: { [SOURCE_PATTERN]: ['babel-jest', { presets: ['babel-preset-expo'] }] },
      transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED_PACKAGES})`],
      setupFilesAfterEnv: ['<rootDir>/tests/support/setupUnit.ts'],
    },
    defineAppProject('ios'),
    defineAppProject('android'),
  ],
};
