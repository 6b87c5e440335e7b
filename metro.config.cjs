const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The web build serves its own barcode decoder instead of fetching it from a CDN.
config.resolver.assetExts.push('wasm');

module.exports = config;
