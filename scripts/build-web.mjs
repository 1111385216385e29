import { extraArguments, install, run } from "./run.mjs";

install();
run(`expo export --platform web --output-dir dist ${extraArguments}`);
