import { existsSync, readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { Script } from "node:vm";

import type { Os } from "./device";

export interface Bundle {
  script: Script;
  source: string;
}

const EMPTY_MODULE = /^(__d\(function \([^)]*\) \{(?:\s*["']use strict["'];\s*)?)\},/gm;
const compiled = new Map<Os, Bundle>();

function bundlePath(os: Os): string {
  const root = (process.env.PHONE_BUNDLES ?? ".build/plain/{os}").replace("{os}", os);
  const folder = join(root, "_expo/static/js", os);
  const name = existsSync(folder) && readdirSync(folder).find((file) => file.endsWith(".js"));
  if (!name) throw new Error(`No bundle in ${folder}. \`npm run test:phones\` builds one.`);
  return join(folder, name);
}

/** Metro's release bundle, changed only so that an empty module reports what is read from it. */
export function bundleFor(os: Os): Bundle {
  const known = compiled.get(os);
  if (known) return known;
  const filename = bundlePath(os);
  const source = readFileSync(filename, "utf8").replace(
    EMPTY_MODULE,
    "$1 module.exports = __emptiedModule; },",
  );
  const bundle = { script: new Script(source, { filename }), source };
  compiled.set(os, bundle);
  return bundle;
}
