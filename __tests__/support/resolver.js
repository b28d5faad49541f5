const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveReanimated = require('react-native-reanimated/jest/resolver');

/** Packages whose `exports` have only an `import` condition. */
const IMPORT_ONLY_PACKAGES = ['@neaps/tide-predictor', 'standard-navigation'];

module.exports = (request, options) =>
  resolveReanimated(request, {
    ...options,
    conditions: IMPORT_ONLY_PACKAGES.includes(request) ? ['import'] : options.conditions,
    defaultResolver: (path, pathOptions) =>
      resolveReactNative(path, { ...pathOptions, defaultResolver: options.defaultResolver }),
  });
