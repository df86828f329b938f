const { getDefaultConfig } = require('expo/metro-config');
const path = require('node:path');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.resolve(__dirname, '..')];
config.resolver.blockList = [config.resolver.blockList, /[\\/]\.venv[\\/]/].flat();
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
