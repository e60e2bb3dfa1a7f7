const { getDefaultConfig } = require('expo/metro-config');

// Expo's dev server calls Promise.withResolvers on each reload, and Node 20 lacks it.
require('promise.withresolvers/auto');

const config = getDefaultConfig(__dirname);
// Inline requires evaluate a module on first use, so start-up skips the unopened screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
