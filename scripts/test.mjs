import { installBrowser } from "./browser.mjs";
import { install, run, runTogether } from "./run.mjs";

install();
installBrowser();
await runTogether("npm run check", "jest", "npm run build:web && npm run test:phones");
// Alone, since only the browser's tests run on real time.
run("playwright test");
