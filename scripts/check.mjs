import { install, runTogether } from "./run.mjs";

install();
await runTogether(
  "eslint . --max-warnings 0 --cache --cache-location .build/eslint/",
  "npm run types",
  "prettier --check . --cache --log-level warn",
  "node scripts/check-bans.mjs",
  "node scripts/check-catalogs.mjs",
  "knip",
);
