import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

// The app runs without this module, so a wrong name would go unnoticed even on a phone.

const read = (path: string): string => readFileSync(`modules/privacy-guard/${path}`, "utf8");

const TYPES = read("privacy-guard.ts");
const [, MODULE] = /NativeModule\("(\w+)"\)/.exec(TYPES) ?? [];
const [, CLOCK] = /(\w+)\(\): number/.exec(TYPES) ?? [];

test.each([
  ["apple", "ios/PrivacyGuardModule.swift"],
  ["android", "android/src/main/java/app/wheellife/privacy/PrivacyGuardModule.kt"],
])("the %s module is linked, under the names that the TypeScript uses", (platform, path) => {
  const source = read(path);
  expect(source).toContain(`Name("${MODULE}")`);
  expect(source).toContain(` Function("${CLOCK}")`);

  const parts = [/^package (.+)$/m, /class (\w+) ?: Module/].map((part) => part.exec(source)?.[1]);
  const command = [require.resolve("expo/bin/autolinking"), "resolve", "--platform", platform];
  const linked = String(execFileSync(process.execPath, [...command, "--json"]));
  expect(linked).toContain(`"${parts.filter(Boolean).join(".")}"`);
});
