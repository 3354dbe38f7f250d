const { getDefaultConfig } = require('@react-native/metro-config');
const { withNativeWind } = require('nativewind/metro');

const { withBuildConfig } = require('./scripts/build-config');

module.exports = withBuildConfig(
  withNativeWind(getDefaultConfig(__dirname), {
    input: './global.css',
    inlineRem: 16,
  }),
  process.env,
);
