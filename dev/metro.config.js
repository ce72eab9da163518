const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const { withInlineRequires } = require('../plugins/withInlineRequires');

const config = withInlineRequires(getDefaultConfig(__dirname));

config.watchFolders.push(path.resolve(__dirname, '..'));
// expo-sqlite loads SQLite as WebAssembly in the browser preview.
config.resolver.assetExts.push('wasm');

module.exports = config;
