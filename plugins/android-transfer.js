const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");
const { mkdir, writeFile } = require("node:fs/promises");
const { join } = require("node:path");

const RESOURCE = "data_extraction_rules";

const EXCLUDE_ALL = ["root", "file", "database", "sharedpref", "external"]
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join("\n");

// Whatever is not included stays behind. Preferences must: secure store's are sealed with a key
// that never leaves the phone, and expo-notifications' would list a reminder that has no alarm.
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
    <include domain="database" path="." />
    <include domain="file" path="safety-copies" />
  </device-transfer>
</data-extraction-rules>
`;

/**
 * Lets the journal and its safety copies move straight to a new phone, and never to the cloud.
 * From Android 12 such a transfer follows these rules, whatever `allowBackup` says.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) => {
  const pointed = withAndroidManifest(config, (manifest) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest.modResults);
    application.$["android:dataExtractionRules"] = `@xml/${RESOURCE}`;
    return manifest;
  });
  return withDangerousMod(pointed, [
    "android",
    async (project) => {
      const folder = join(project.modRequest.platformProjectRoot, "app/src/main/res/xml");
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, `${RESOURCE}.xml`), RULES);
      return project;
    },
  ]);
};
