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

function createProject(platform) {
  const { transform, transformIgnorePatterns } = require(`jest-expo/${platform}/jest-preset`);
  const [babelJest, babelOptions] = transform['\\.[jt]sx?$'];
  // Jest runs the app as CommonJS, where import() is unavailable.
  const babelTransform = [babelJest, { ...babelOptions, plugins: ['@babel/plugin-transform-dynamic-import'] }];
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
    testEnvironment: '<rootDir>/test/support/environment.mjs',
    resolver: 'react-native-reanimated/jest/resolver',
    moduleNameMapper: { '/installUIRuntimeBindings$': '<rootDir>/test/support/gesture-bindings.ts' },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/test/support/native-stubs.ts',
      '<rootDir>/../test/fast-check-setup.ts',
    ],
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), passWithNoTests: false, testTimeout: 120_000 };
