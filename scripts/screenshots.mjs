import { installBrowser } from "./browser.mjs";
import { install, run } from "./run.mjs";

install();
installBrowser();
run("npm run build:web");
run("tsx scripts/take-screenshots.ts");
