const { getDefaultConfig } = require('expo/metro-config');

// As an npm workspace, this project also watches the repository root.
const config = getDefaultConfig(__dirname);
config.watchFolders = [require('node:path').dirname(__dirname)];
// SQLite is WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
