import { AndroidConfig, XML } from "expo/config-plugins";
import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";

import { LANGUAGES } from "@/lib/content/languages";

// Generates both native projects with Expo's own template, and reads what a build would be given.

let project: string;

function generate(): void {
  const template = require.resolve("expo/template.tgz");
  const command = ["prebuild", "--no-install", "--template", template];
  execFileSync(process.execPath, [require.resolve("expo/bin/cli"), ...command], {
    cwd: project,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    stdio: "pipe",
  });
}

beforeAll(() => {
  project = mkdtempSync(join(tmpdir(), "wheel-life-"));
  for (const name of ["app.json", "package.json", "assets", "plugins"]) {
    cpSync(name, join(project, name), { recursive: true });
  }
  symlinkSync(resolve("node_modules"), join(project, "node_modules"), "junction");
  generate();
}, 300_000);

afterAll(() => rmSync(project, { recursive: true, force: true }));

/** Without the white space between tags. */
function textOf(path: string): string {
  return readFileSync(join(project, path), "utf8").replace(/>\s+</g, "><");
}

function manifestOf(variant: string) {
  const path = join(project, `android/app/src/${variant}/AndroidManifest.xml`);
  return AndroidConfig.Manifest.readAndroidManifestAsync(path);
}

async function permissionsOf(variant: string): Promise<Record<"kept" | "blocked", string[]>> {
  const listed = (await manifestOf(variant)).manifest["uses-permission"] ?? [];
  const names = (removed: boolean) =>
    listed.flatMap(({ $ }) =>
      ($["tools:node"] === "remove") === removed ? $["android:name"] : [],
    );
  return { kept: names(false), blocked: names(true) };
}

function libraryManifests(): string[] {
  const { packages } = JSON.parse(readFileSync("node_modules/.package-lock.json", "utf8"));
  return Object.keys(packages)
    .map((folder) => join(folder, "android/src/main/AndroidManifest.xml"))
    .filter((path) => existsSync(path));
}

test("the layout stays left to right on both phones", () => {
  expect(textOf("ios/WheelLife/Info.plist")).toContain(
    "<key>ExpoLocalization_supportsRTL</key><false/>",
  );
  expect(textOf("android/app/src/main/res/values/strings.xml")).toMatch(
    /"ExpoLocalization_supportsRTL"[^>]*>false</,
  );
});

test.each(LANGUAGES)("both systems are told of %s", (language) => {
  const tag = language === "pt" ? "pt-BR" : language;
  expect(textOf("ios/WheelLife/Info.plist")).toMatch(
    new RegExp(`CFBundleLocalizations</key><array>(<string>[\\w-]+</string>)*<string>${tag}<`),
  );
  expect(textOf("android/app/src/main/res/xml/locales_config.xml")).toContain(`name="${tag}"`);
  const prompts = language === "en" ? "Info.plist" : `Supporting/${tag}.lproj/InfoPlist.strings`;
  expect(textOf(`ios/WheelLife/${prompts}`)).toContain("NSFaceIDUsageDescription");
});

describe("Android", () => {
  test("the main manifest asks only to vibrate and to unlock, and blocks what libraries would add", async () => {
    const { kept, blocked } = await permissionsOf("main");
    expect(kept.sort()).toEqual([
      "android.permission.USE_BIOMETRIC",
      "android.permission.USE_FINGERPRINT",
      "android.permission.VIBRATE",
    ]);
    expect(blocked).toEqual(
      expect.arrayContaining([
        "android.permission.INTERNET",
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
        "android.permission.READ_APP_BADGE",
        "com.google.android.c2dm.permission.RECEIVE",
        "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
      ]),
    );
  });

  test("no library brings a permission that is neither needed nor blocked", async () => {
    const { blocked } = await permissionsOf("main");
    const asked = await Promise.all(
      libraryManifests().map(AndroidConfig.Manifest.readAndroidManifestAsync),
    );
    const names = asked.flatMap((manifest) => AndroidConfig.Permissions.getPermissions(manifest));
    const kept = new Set(names.filter((name) => !blocked.includes(name)));
    expect([...kept].sort().map((name) => name.replace("android.permission.", ""))).toEqual([
      "ACCESS_NETWORK_STATE",
      "ACCESS_WIFI_STATE",
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
    ]);
  });

  test("nothing that the reminder, NetInfo or billing needs is blocked", async () => {
    const { blocked } = await permissionsOf("main");
    const needed = /POST_NOTIFICATIONS|RECEIVE_BOOT_COMPLETED|ACCESS_NETWORK_STATE|BILLING/;
    expect(blocked.filter((name) => needed.test(name))).toEqual([]);
  });

  test.each(["debug", "debugOptimized"])("a %s build can reach Metro", async (variant) => {
    expect((await permissionsOf(variant)).kept).toContain("android.permission.INTERNET");
  });

  test("cloud backup takes nothing, and a transfer takes the journal and no preferences", async () => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(await manifestOf("main"));
    expect(application.$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
    expect(application.$["android:fullBackupContent"]).toBeUndefined();
    const exclude = ["root", "file", "database", "sharedpref", "external"].map((domain) => ({
      $: { domain, path: "." },
    }));
    const include = [
      { $: { domain: "database", path: "." } },
      { $: { domain: "file", path: "safety-copies" } },
    ];
    const rules = textOf("android/app/src/main/res/xml/data_extraction_rules.xml");
    expect(await XML.parseXMLAsync(rules)).toEqual({
      "data-extraction-rules": { "cloud-backup": [{ exclude }], "device-transfer": [{ include }] },
    });
  });

  test("storage has room for four times the largest backup", () => {
    const [, megabytes] =
      /^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(textOf("android/gradle.properties")) ?? [];
    expect(Number(megabytes)).toBeGreaterThanOrEqual(4 * 50);
  });

  test("the reminder has its icon, and Firebase has no project to talk to", () => {
    expect(textOf("android/app/src/main/AndroidManifest.xml")).toContain(
      "@drawable/notification_icon",
    );
    expect(existsSync(join(project, "android/app/google-services.json"))).toBe(false);
  });
});

describe("iOS", () => {
  test("a scene starts the app, without which iOS 27 ends it at launch", () => {
    expect(textOf("ios/WheelLife/Info.plist")).toContain(
      "<key>UISceneDelegateClassName</key><string>EXExpoAppSceneDelegate</string>",
    );
    const delegate = textOf("ios/WheelLife/AppDelegate.swift");
    expect(delegate).toContain("ExpoReactNativeFactoryProvider");
    expect(delegate).not.toContain("startReactNative");
  });

  test("Face ID is all that it asks to use, and it says why", () => {
    expect(
      textOf("ios/WheelLife/Info.plist").match(/\w+UsageDescription<\/key><string>[^<]*/g),
    ).toEqual([
      "NSFaceIDUsageDescription</key><string>Wheel Life uses Face ID to unlock your journal.",
    ]);
  });

  test("there is no push entitlement and no background mode", () => {
    expect(textOf("ios/WheelLife/WheelLife.entitlements")).not.toContain("<key>");
    expect(textOf("ios/WheelLife/Info.plist")).not.toContain("UIBackgroundModes");
  });

  test("only a release build writes a source map, and outside the app", () => {
    const configurations = textOf("ios/WheelLife.xcodeproj/project.pbxproj").split(
      "isa = XCBuildConfiguration;",
    );
    const mapped = configurations.filter((text) => text.includes("SOURCEMAP_FILE"));
    const names = mapped.map((text) => /name = (\w+);/.exec(text)?.[1]);
    expect(new Set(names)).toEqual(new Set(["Release"]));
    expect(mapped[0]).toContain('SOURCEMAP_FILE = "$(CONFIGURATION_TEMP_DIR)/main.jsbundle.map";');
  });

  test("the journal is kept out of iCloud backups", () => {
    expect(textOf("ios/WheelLife/Info.plist")).toContain(
      "<key>RCTAsyncStorageExcludeFromBackup</key><true/>",
    );
  });

  test("the folder of automatic backups shows in Files", () => {
    for (const key of ["UIFileSharingEnabled", "LSSupportsOpeningDocumentsInPlace"]) {
      expect(textOf("ios/WheelLife/Info.plist")).toContain(`<key>${key}</key><true/>`);
    }
  });

  test("the privacy manifest is in the app, and declares no tracking and no collected data", () => {
    const manifest = textOf("ios/WheelLife/PrivacyInfo.xcprivacy");
    expect(manifest).toContain("<key>NSPrivacyCollectedDataTypes</key><array/>");
    expect(manifest).toContain("<key>NSPrivacyTrackingDomains</key><array/>");
    expect(manifest).toContain("<key>NSPrivacyTracking</key><false/>");
    expect(textOf("ios/WheelLife.xcodeproj/project.pbxproj")).toContain(
      "PrivacyInfo.xcprivacy in Resources",
    );
  });
});
