import { install, run } from "./run.mjs";

install();
run("npm run build:web");
run("tsx scripts/open-sample.ts");
