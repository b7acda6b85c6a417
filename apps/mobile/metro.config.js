// Expo's bundler defaults, plus the WebAssembly files that SQLite and Skia need in a browser.
const { getDefaultConfig } = require('expo/metro-config');

require('./formula-styles');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

module.exports = config;
