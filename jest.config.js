const { availableParallelism } = require('node:os');

/** Packages that ship ES modules, JSX or Flow, which Jest must transform. */
const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify',
  '@neaps',
  'd3-',
  'geodesy',
  'geojson-vt',
  'immer',
  'marked',
  'react-redux',
  'standard-navigation',
  'uuid',
];

const sharedOptions = {
  resolver: '<rootDir>/__tests__/support/resolver.js',
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`],
  transform: {
    '\\.(m?js|tsx?)$': 'babel-jest',
    '\\.(png|wav|webp)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
};

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, which doubles the run on a two-core machine.
  maxWorkers: Math.max(2, availableParallelism() - 1),
  // A worker retains memory from each screen suite, so it is restarted above this heap size.
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      setupFilesAfterEnv: [
        ...sharedOptions.setupFilesAfterEnv,
        '<rootDir>/__tests__/support/setupFakeClock.ts',
        '<rootDir>/__tests__/support/setupWindow.ts',
      ],
      testMatch: ['<rootDir>/__tests__/**/*.test.tsx'],
      setupFiles: [
        'react-native-gesture-handler/jestSetup',
        '<rootDir>/__tests__/support/setupNativeLibraries.ts',
      ],
    },
  ],
};
