const { withXcodeProject } = require("expo/config-plugins");

/**
 * Asks a release build for a source map, as Android's does by default. Hermes then puts its debug
 * tables, a fifth of the bytecode, in that map and not in the app.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withXcodeProject(config, (project) => {
    const file = '"$(CONFIGURATION_TEMP_DIR)/main.jsbundle.map"';
    project.modResults.addBuildProperty("SOURCEMAP_FILE", file, "Release");
    return project;
  });
