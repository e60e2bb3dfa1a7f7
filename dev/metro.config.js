const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
config.watchFolders.push(path.resolve(__dirname, '../src'));

module.exports = config;
