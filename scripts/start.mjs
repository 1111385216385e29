import { mkdirSync, writeFileSync } from "node:fs";
import { resolve } from "node:path";

import { extraArguments, install, run } from "./run.mjs";

/**
 * Expo downloads a schema to learn which fields of app.json are files. Offline it cannot, so it
 * warns and gives Expo Go no icon. This writes the part that matters where Expo can read it.
 */
function localSchema() {
  const root = resolve(".expo/schema");
  const folder = `${root}/server/www/xdl-schemas`;
  const schema = { properties: { icon: { meta: { asset: true } } } };
  mkdirSync(folder, { recursive: true });
  writeFileSync(`${folder}/UNVERSIONED-schema.json`, JSON.stringify({ schema }));
  return { EXPO_UNIVERSE_DIR: root };
}

install();
run(`expo start --go ${extraArguments}`, localSchema());
