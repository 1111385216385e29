import { mkdirSync, readFileSync, writeFileSync } from "node:fs";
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

const IPHONE_FLAG = "--iphone";
const forIphone = process.argv.includes(IPHONE_FLAG);
const sdk = parseInt(JSON.parse(readFileSync("package.json", "utf8")).dependencies.expo);

const STEPS = `
A phone needs the Expo Go for SDK ${sdk}. The one in the app stores runs another SDK.

  Android  Install it from https://expo.dev/go, then scan the code below with it.
  iPhone   Install it from https://sign.expo.dev. Sign in to one Expo account, both in Expo Go
           and with "npx expo login". ${forIphone ? "Then" : `Run "npm start -- ${IPHONE_FLAG}", then`} scan the code with the camera.
  Browser  Press w.

Keep the phone on the same network as this computer.`;

install();
console.log(STEPS);
// An iPhone's Expo Go wants the name of the account, which Expo leaves out while offline.
run(
  `expo start --go ${extraArguments.replace(JSON.stringify(IPHONE_FLAG), "")}`,
  forIphone ? { EXPO_OFFLINE: "0" } : localSchema(),
);
