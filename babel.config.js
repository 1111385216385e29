/** What React Native Web's index imports, and its largest parts wherever they are imported. */
const WEB_PARTS =
  /^\.\/exports\/|^react-native-web\/.*\/(Animated|FlatList|Image|Modal|TextInput)$/;

module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === "web");
  const expoOptions = {
    // Babel then converts the modules. Metro's way adds a getter function to nearly every export.
    disableImportExportTransform: false,
    // The version that Expo depends on. Without it, Babel copies newer helpers into every file.
    enableBabelRuntime: "^7.20.0",
    // They then run when first used, as React Native's own parts do on a phone.
    lazyImports: isWeb ? (name) => WEB_PARTS.test(name) : null,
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
