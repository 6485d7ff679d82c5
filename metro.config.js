const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

// Evaluates a module on its first use, which keeps the spreadsheet libraries out of the app's start.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
