const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The built-in tracks are Ogg Vorbis, which Metro does not list as an asset type.
config.resolver.assetExts.push('ogg');

// A module is evaluated at its first use, so a background start evaluates no screen code.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
