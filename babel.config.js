module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === "web");
  const expoOptions = {
    // Babel then converts the modules. Metro's way adds a getter function to nearly every export.
    disableImportExportTransform: false,
    // The version that Expo depends on. Without it, Babel copies newer helpers into every file.
    enableBabelRuntime: "^7.20.0",
    // A browser runs worklets as plain functions, so it needs no copy of their source.
    worklets: { omitNativeOnlyData: isWeb },
  };
  return {
    // Marks a module by a plain assignment, which is smaller and quicker.
    assumptions: { enumerableModuleMeta: true },
    plugins: ["@lingui/babel-plugin-lingui-macro", ...(isWeb ? [] : ["./metro/narrow-catalogs"])],
    presets: [["babel-preset-expo", expoOptions]],
    // Turns an import from Paper into an import of that one component.
    env: { production: { plugins: ["react-native-paper/babel"] } },
  };
};
