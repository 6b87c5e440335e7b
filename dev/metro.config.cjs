const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Without this, Metro does not see edits to the app's source outside dev/.
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.assetExts = require('../metro.config.cjs').resolver.assetExts;

module.exports = config;
