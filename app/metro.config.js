const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// A module runs when it is first used, so a cold start pays only for the screen that it shows.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// The preview's barcode reader, which the export copies out of node_modules.
config.resolver.assetExts.push("wasm");

module.exports = config;
