import { installBrowser } from "./browser.mjs";
import { install, run } from "./run.mjs";

install();
installBrowser();
run("npm run check");
run("jest");
run("npm run build:web");
run("playwright test");
