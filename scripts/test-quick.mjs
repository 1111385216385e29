import { install, runTogether } from "./run.mjs";

install();
await runTogether("npm run types", "jest");
