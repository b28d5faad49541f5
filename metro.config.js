const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { serverUrl } = require('./app.json');
const { assertServerUrl } = require('./scripts/assertServerUrl');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  transformer: {
    // Metro calls this for every bundle, including those that Gradle and Xcode request.
    getTransformOptions(entryFiles, options, getDependencies) {
      assertServerUrl(serverUrl, { isRelease: !options.dev });
      return defaultConfig.transformer.getTransformOptions(entryFiles, options, getDependencies);
    },
  },
});
