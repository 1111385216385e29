const { withGradleProperties } = require("expo/config-plugins");

const KEY = "AsyncStorage_db_size_in_MB";
/** Android's default is 6 MB. An import holds the old journal and a new one of up to 50 MB at once. */
const MEGABYTES = "256";

/** @type {import("expo/config-plugins").ConfigPlugin} */
module.exports = (config) =>
  withGradleProperties(config, (gradle) => {
    const others = gradle.modResults.filter((item) => item.type !== "property" || item.key !== KEY);
    gradle.modResults = [...others, { type: "property", key: KEY, value: MEGABYTES }];
    return gradle;
  });
