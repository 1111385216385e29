const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");
const { join } = require("node:path");

const INTERNET = "android.permission.INTERNET";

/** What Expo's template and the libraries ask for, and the app has no use for. */
const BLOCKED = [
  // Billing goes through the Play Store app, which has its own connection.
  INTERNET,
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "android.permission.SYSTEM_ALERT_WINDOW",
  // Push messages and install tracking, which come with expo-notifications.
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  // Launcher badges, likewise.
  "android.permission.READ_APP_BADGE",
  "com.anddoes.launcher.permission.UPDATE_COUNT",
  "com.htc.launcher.permission.READ_SETTINGS",
  "com.htc.launcher.permission.UPDATE_SHORTCUT",
  "com.huawei.android.launcher.permission.CHANGE_BADGE",
  "com.huawei.android.launcher.permission.READ_SETTINGS",
  "com.huawei.android.launcher.permission.WRITE_SETTINGS",
  "com.majeur.launcher.permission.UPDATE_BADGE",
  "com.oppo.launcher.permission.READ_SETTINGS",
  "com.oppo.launcher.permission.WRITE_SETTINGS",
  "com.sec.android.provider.badge.permission.READ",
  "com.sec.android.provider.badge.permission.WRITE",
  "com.sonyericsson.home.permission.BROADCAST_BADGE",
  "com.sonymobile.home.permission.PROVIDER_INSERT_BADGE",
  "com.vivo.notification.permission.BADGE_ICON",
  "me.everything.badger.permission.BADGE_COUNT_READ",
  "me.everything.badger.permission.BADGE_COUNT_WRITE",
];

const DEBUG_VARIANTS = ["debug", "debugOptimized"];

/** @param {string} path */
async function allowInternetIn(path) {
  const file = await AndroidConfig.Manifest.readAndroidManifestAsync(path);
  const asked = file.manifest["uses-permission"] ?? [];
  file.manifest["uses-permission"] = [
    ...asked.filter(({ $ }) => $["android:name"] !== INTERNET),
    // "replace" overrides the main manifest's "remove".
    { $: { "android:name": INTERNET, "tools:node": "replace" } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(path, file);
}

/**
 * Blocks the permissions above, and gives INTERNET back to debug builds so that they reach Metro.
 * @type {import("expo/config-plugins").ConfigPlugin}
 */
module.exports = (config) =>
  withDangerousMod(AndroidConfig.Permissions.withBlockedPermissions(config, BLOCKED), [
    "android",
    async (project) => {
      const sources = join(project.modRequest.platformProjectRoot, "app/src");
      for (const variant of DEBUG_VARIANTS) {
        await allowInternetIn(join(sources, variant, "AndroidManifest.xml"));
      }
      return project;
    },
  ]);
