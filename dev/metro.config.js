const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Without the repository root here, edits to src/ are never picked up.
config.watchFolders = [path.resolve(__dirname, '..')];
// expo-sqlite loads SQLite as WebAssembly in a browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
