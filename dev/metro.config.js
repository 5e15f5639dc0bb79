const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const appConfig = require('../metro.config');

const config = getDefaultConfig(__dirname);

// The app's source and node_modules are in the repository root, outside this project.
config.watchFolders = [path.dirname(__dirname)];

config.resolver.assetExts.push('ogg');

// The same transform as the app's, so that a module is evaluated at its first use here too.
config.transformer.getTransformOptions = appConfig.transformer.getTransformOptions;

module.exports = config;
