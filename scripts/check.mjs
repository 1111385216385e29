import { install, run } from "./run.mjs";

install();
run("eslint . --max-warnings 0 --cache --cache-location .build/eslint/");
run("node scripts/check-bans.mjs");
run("prettier --check . --cache --log-level warn");
// Writes the types of the routes, so that a wrong link fails the type check.
run("expo customize tsconfig.json");
run("tsc --noEmit");
run("knip");
