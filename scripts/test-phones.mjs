import { buildPlainBundle } from "./build-plain.mjs";
import { extraArguments, install, run } from "./run.mjs";

install();
buildPlainBundle("ios");
buildPlainBundle("android");
run(`playwright test --config testing/phones ${extraArguments}`);
