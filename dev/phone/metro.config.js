const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The app's source lies above this project, where Metro would not look by itself.
config.watchFolders = [path.resolve(__dirname, '../..')];

module.exports = config;
