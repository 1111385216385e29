import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";

// The native code is not compiled by any check, so this holds its names to the TypeScript's.

const read = (path: string): string => readFileSync(`modules/store-billing/${path}`, "utf8");

const SWIFT = read("ios/AppStoreBillingModule.swift");
const KOTLIN = read("android/src/main/java/app/wheellife/billing/PlayBillingModule.kt");
const APPLE_TYPES = read("app-store-billing.ts");
const PLAY_TYPES = read("play-billing.ts");

/** Each distinct match of the pattern's groups, sorted. Fails if there is none. */
function found(source: string, pattern: RegExp): string[] {
  const all = [...source.matchAll(pattern)].map(([, ...groups]) => groups.join(" ").trim());
  expect(all).not.toEqual([]);
  return [...new Set(all)].sort();
}

function autolinked(platform: string): unknown {
  const command = ["resolve", "--platform", platform, "--json"];
  const output = execFileSync(process.execPath, [
    require.resolve("expo/bin/autolinking"),
    ...command,
  ]);
  const modules: { packageName: string }[] = JSON.parse(String(output)).modules;
  return modules.find(({ packageName }) => packageName === "store-billing");
}

test("autolinking finds the Swift class", () => {
  const [name] = found(SWIFT, /class (\w+): Module/g);
  expect(autolinked("apple")).toMatchObject({
    pods: [{ podName: "StoreBilling" }],
    modules: [{ class: name }],
  });
});

test("autolinking finds the Kotlin class", () => {
  const name = [found(KOTLIN, /^package (.+)$/gm), found(KOTLIN, /class (\w+) : Module/g)].join(
    ".",
  );
  expect(autolinked("android")).toMatchObject({ projects: [{ modules: [{ classifier: name }] }] });
});

describe.each([
  ["Swift", SWIFT, APPLE_TYPES],
  ["Kotlin", KOTLIN, PLAY_TYPES],
])("the %s and its TypeScript", (_language, native, types) => {
  test("name the same module", () => {
    expect(found(native, /\bName\("(\w+)"\)/g)).toEqual(found(types, /NativeModule\("(\w+)"\)/g));
  });

  test("have the same functions and arguments", () => {
    expect(found(native, /AsyncFunction\("(\w+)"\)[^{]*\{ \(?(\w*)/g)).toEqual(
      found(types, /^ {2}(\w+)\((\w*).*\): Promise</gm),
    );
  });

  test("declare, send and hear the same events", () => {
    const heard = found(types, /event: "(\w+)"/g);
    expect(found(native, /Events\("(\w+)"\)/g)).toEqual(heard);
    expect(found(native, /sendEvent\("(\w+)"/g)).toEqual(heard);
  });
});

test("the Swift returns exactly the statuses that the TypeScript lists", () => {
  expect(found(SWIFT, /return "(\w+)"/g)).toEqual(found(APPLE_TYPES, /(?:[=|] |<)"(\w+)"/g));
});

test("the Kotlin reports exactly the fields that the TypeScript reads", () => {
  expect(found(KOTLIN, /"(\w+)" to /g)).toEqual(found(PLAY_TYPES, /(\w+): [\w[\] |]+(?:;| \})/g));
});
