const { getDefaultConfig } = require('expo/metro-config');

const packCatalog = require('./scripts/packCatalog.cjs');

packCatalog();

const config = getDefaultConfig(__dirname);

// A module is evaluated at its first use, so the launch does not wait for screens that are opened later.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
