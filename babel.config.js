module.exports = (api) => {
  const isWeb = api.caller((caller) => caller?.platform === "web");
  return {
    plugins: ["@lingui/babel-plugin-lingui-macro"],
    // A browser runs worklets as plain functions, so it needs no copy of their source.
    presets: [["babel-preset-expo", { worklets: { omitNativeOnlyData: isWeb } }]],
    // Turns an import from Paper into an import of that one component.
    env: { production: { plugins: ["react-native-paper/babel"] } },
  };
};
