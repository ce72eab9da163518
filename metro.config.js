const { getDefaultConfig } = require('expo/metro-config');

const { withInlineRequires } = require('./plugins/withInlineRequires');

module.exports = withInlineRequires(getDefaultConfig(__dirname));
