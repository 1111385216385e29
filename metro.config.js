const { getDefaultConfig } = require("expo/metro-config");

const { isNeeded, resolveWithoutUnused } = require("./metro/left-out");

const config = getDefaultConfig(__dirname);

config.resolver.resolveRequest = resolveWithoutUnused;
config.serializer.processModuleFilter = isNeeded;

config.transformer.getTransformOptions = async () => ({
  transform: {
    experimentalImportSupport: true,
    // A module runs when it is first used, so a launch pays only for the first screen.
    inlineRequires: true,
    // Every launch needs these, and requiring them once is smaller and quicker than at each use.
    nonInlinedRequires: [
      "react",
      "react/compiler-runtime",
      "react/jsx-runtime",
      "react/jsx-dev-runtime",
      "react-native",
      "@lingui/core",
    ],
  },
});

// Compiles a catalog as it is imported.
config.transformer.babelTransformerPath = require.resolve("@lingui/metro-transformer/expo");
config.resolver.sourceExts.push("po");

module.exports = config;
