const PLATFORMS = ['ios', 'android'];

/** Packages that publish only ES modules under the react-native condition. */
const ES_MODULE_PACKAGES = [
  '@reduxjs',
  '@shopify/flash-list',
  'fast-check',
  'immer',
  'kdbush',
  'lucide-react-native',
  'ofetch',
  'pure-rand',
  'react-redux',
  'supercluster',
];

// A zone far from Europe/Rome exposes any time that the app shows in the zone of the device.
process.env.TZ = 'America/Los_Angeles';

function createBabelTransform([babelJest, { caller }]) {
  const options = {
    babelrc: false,
    configFile: false,
    browserslistConfigFile: false,
    // As in the app's bundle. Without an engine, Babel compiles classes, async functions and more to older syntax.
    caller: { ...caller, engine: 'hermes' },
    // Each test file then loads only the packages that it uses.
    presets: [['babel-preset-expo', { lazyImports: true }]],
    // Jest runs the app as CommonJS, where import() is unavailable.
    plugins: ['@babel/plugin-transform-dynamic-import'],
  };
  return [babelJest, options];
}

function createProject(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const babelTransform = createBabelTransform(transform['\\.[jt]sx?$']);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    testPathIgnorePatterns: PLATFORMS.filter((name) => name !== platform).map((name) => `<rootDir>/test/${name}/`),
    testEnvironment: '<rootDir>/test/support/environment.mjs',
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: { '/installUIRuntimeBindings$': '<rootDir>/test/support/gesture-bindings.ts' },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/test/support/native-stubs.ts',
      '<rootDir>/../test/fast-check-setup.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/test-hooks.ts'],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: [
      ...transformIgnorePatterns.map((pattern) => pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`)),
      // Already CommonJS.
      '/node_modules/expo-router/build/',
      '/node_modules/react-native/Libraries/Renderer/implementations/',
    ],
  };
}

module.exports = {
  projects: PLATFORMS.map(createProject),
  globalSetup: '<rootDir>/test/support/global-setup.mjs',
  globalTeardown: '<rootDir>/test/support/global-teardown.mjs',
  passWithNoTests: false,
  // Jest's default leaves one core idle, which is half of a CI machine.
  maxWorkers: 2,
  // With a cold cache, the first test of a file also compiles the packages that it uses.
  testTimeout: 600_000,
  workerGracefulExitTimeout: 30_000,
};
