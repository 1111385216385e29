import { extraArguments, install, run } from "./run.mjs";

install();
run(`expo start --go ${extraArguments}`);
